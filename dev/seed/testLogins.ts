export const TEST_PASSWORD = 'naptide-dev';

export const TEST_LOGINS = {
  owner: {
    email: 'owner@example.com',
    displayName: 'Alex',
    description: 'owns babies of 20 weeks, 6 weeks and 14 months',
  },
  member: { email: 'member@example.com', displayName: 'Sam', description: 'is invited to the same babies' },
  newUser: { email: 'new@example.com', displayName: 'Robin', description: 'has no baby yet' },
};
