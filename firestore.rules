rules_version = '2';

// A client writes only documents that it owns. Roles, invites and paid access are written by Cloud Functions.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getMembershipPath(babyId) {
      return /databases/$(database)/documents/memberships/$(babyId + '_' + request.auth.uid);
    }

    function isMember(babyId) {
      return request.auth != null && exists(getMembershipPath(babyId));
    }

    function isOwner(babyId) {
      return isMember(babyId) && get(getMembershipPath(babyId)).data.role == 'owner';
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    // Counts code points. The forms count UTF-16 units, so whatever they accept passes here.
    function isUserText(value, maxLength) {
      return value is string && value.matches('(?s).{1,' + string(maxLength) + '}');
    }

    function isInteger(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    // Epoch milliseconds up to the year 2100.
    function isInstant(value) {
      return isInteger(value, 0, 4102444800000);
    }

    function isCalendarDate(value) {
      return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isClockTime(value) {
      return value is string && value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    function hasExactKeys(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    match /users/{userId} {
      function isValidProfile(data) {
        return hasExactKeys(data, ['id', 'email', 'displayName', 'createdAt', 'locale', 'pushEnabled',
                                   'remindersEnabled', 'reminderLeadMin', 'acknowledgedStages'])
          && data.id == userId
          && isText(data.email, 3, 320)
          && isUserText(data.displayName, 40)
          && isInstant(data.createdAt)
          && data.locale in ['en', 'es', 'fr']
          && data.pushEnabled is bool
          && data.remindersEnabled is bool
          && isInteger(data.reminderLeadMin, 5, 30)
          && data.acknowledgedStages is map
          && data.acknowledgedStages.size() <= 200;
      }

      allow get: if isUser(userId);
      allow create: if isUser(userId)
        && isValidProfile(request.resource.data)
        && request.resource.data.email == request.auth.token.email;
      allow update: if isUser(userId)
        && isValidProfile(request.resource.data)
        && !request.resource.data.diff(resource.data).affectedKeys().hasAny(['email', 'createdAt']);

      match /devices/{deviceId} {
        function isValidDevice(data) {
          return hasExactKeys(data, ['token', 'platform', 'updatedAt'])
            && isText(data.token, 1, 4096)
            && data.platform in ['ios', 'android']
            && isInstant(data.updatedAt);
        }

        allow read, delete: if isUser(userId);
        allow create, update: if isUser(userId) && isValidDevice(request.resource.data);
      }
    }

    match /entitlements/{userId} {
      allow get: if isUser(userId);
    }

    match /memberships/{membershipId} {
      allow read: if isUser(resource.data.userId) || isMember(resource.data.babyId);
    }

    match /invites/{code} {
      allow read: if isOwner(resource.data.babyId);
    }

    match /babies/{babyId} {
      function isValidOverride(override) {
        return hasExactKeys(override, ['naps', 'ageRuleNaps'])
          && isInteger(override.naps, 1, 6)
          && isInteger(override.ageRuleNaps, 1, 6);
      }

      function isValidProfileUpdate(data) {
        return data.diff(resource.data).affectedKeys().hasOnly(['name', 'birthDate', 'dueDate', 'wakeTime',
            'bedWindowStart', 'bedWindowEnd', 'timeZone', 'timeZoneChangedAt', 'scheduleMode', 'napCountOverride'])
          && isUserText(data.name, 40)
          && isCalendarDate(data.birthDate)
          && (data.dueDate == null || isCalendarDate(data.dueDate))
          && isClockTime(data.wakeTime)
          && isClockTime(data.bedWindowStart)
          && isClockTime(data.bedWindowEnd)
          && isText(data.timeZone, 1, 64)
          && isInstant(data.get('timeZoneChangedAt', 0))
          && data.scheduleMode in ['ageBased', 'personalized']
          && (data.napCountOverride == null || isValidOverride(data.napCountOverride));
      }

      allow get: if isMember(babyId);
      allow update: if isOwner(babyId) && isValidProfileUpdate(request.resource.data);

      // Each caregiver writes their own revision of an event, at `{eventId}_{uid}`.
      match /{eventType}/{documentId} {
        function hasRevisionKeys(data, contentKeys) {
          return hasExactKeys(data, contentKeys.concat(['type', 'kind', 'note', 'id', 'babyId', 'loggedBy',
            'updatedBy', 'updatedAt', 'revisionId', 'source', 'deleted', 'syncedAt']));
        }

        function hasValidNote(data, maxLength) {
          return data.note == null || (!data.deleted && isUserText(data.note, maxLength));
        }

        function hasValidMetadata(data) {
          return data.type == eventType
            && data.id is string
            && data.id.matches('[A-Za-z0-9-]{1,128}')
            && documentId == data.id + '_' + request.auth.uid
            && data.babyId == babyId
            && data.updatedBy == request.auth.uid
            && isText(data.loggedBy, 1, 128)
            && isInstant(data.updatedAt)
            && isText(data.revisionId, 1, 128)
            && data.source in ['app', 'import']
            && data.deleted is bool
            && data.syncedAt == request.time;
        }

        // A merged sleep lists its parts in `mergedIds` and keeps all their notes, so the note limit is higher.
        function isValidSleep(data) {
          let keys = ['start', 'end', 'isKindOverridden', 'isMorningWake', 'isAwakeGapConfirmed'];
          let mergedIds = data.get('mergedIds', []);
          return hasRevisionKeys(data, 'mergedIds' in data ? keys.concat(['mergedIds']) : keys)
            && mergedIds is list
            && mergedIds.size() <= 1000
            && isInstant(data.start)
            && (data.end == null || (isInstant(data.end) && data.end > data.start))
            && data.kind in ['nap', 'night']
            && data.isKindOverridden is bool
            && data.isMorningWake is bool
            && data.isAwakeGapConfirmed is bool
            && hasValidNote(data, 1000);
        }

        function isValidFeeding(data) {
          return hasRevisionKeys(data, ['time', 'durationMin', 'amountMl'])
            && isInstant(data.time)
            && data.kind in ['breastLeft', 'breastRight', 'bottle', 'solids']
            && (data.durationMin == null || isInteger(data.durationMin, 0, 240))
            && (data.amountMl == null || isInteger(data.amountMl, 0, 500))
            && hasValidNote(data, 200);
        }

        function isValidDiaper(data) {
          return hasRevisionKeys(data, ['time'])
            && isInstant(data.time)
            && data.kind in ['wet', 'dirty', 'both']
            && hasValidNote(data, 200);
        }

        function isValidRevision(data) {
          return hasValidMetadata(data)
            && ((eventType == 'sleep' && isValidSleep(data))
              || (eventType == 'feeding' && isValidFeeding(data))
              || (eventType == 'diaper' && isValidDiaper(data)));
        }

        // The same order as `isLaterRevision` in src/domain/events/revision.ts.
        function isLaterRevision(candidate, current) {
          return candidate.deleted != current.deleted
            ? candidate.deleted
            : (candidate.updatedAt != current.updatedAt
              ? candidate.updatedAt > current.updatedAt
              : candidate.revisionId > current.revisionId);
        }

        function isReplay(candidate, current) {
          return candidate.diff(current).affectedKeys().hasOnly(['syncedAt']);
        }

        allow read: if eventType in ['sleep', 'feeding', 'diaper'] && isMember(babyId);
        allow create: if isMember(babyId) && isValidRevision(request.resource.data);
        allow update: if isMember(babyId)
          && isValidRevision(request.resource.data)
          && (isLaterRevision(request.resource.data, resource.data)
            || isReplay(request.resource.data, resource.data));
      }
    }
  }
}
