import { useTranslation } from 'react-i18next';

import { ErrorMessage } from '../../../components/ErrorMessage';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { SOURCES, type Source, type SourceId } from '../../../data/articles/sources';
import { useRequest } from '../../../hooks/useRequest';
import { useServices } from '../../../hooks/useServices';

export function SourceList({ sourceIds }: { sourceIds: SourceId[] }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { runRequest, errorMessage } = useRequest();
  return (
    <>
      <SectionHeader title={t('learn.reader.sources')} />
      <ListGroup>
        {sourceIds.map((sourceId) => {
          const { title, publication, url }: Source = SOURCES[sourceId];
          return (
            <ListRow
              key={sourceId}
              title={publication}
              subtitle={title}
              trailing={url !== undefined && <Icon name="open-in-new" size={20} color="textSecondary" />}
              onPress={url === undefined ? undefined : () => runRequest(() => device.openUrl(url))}
            />
          );
        })}
      </ListGroup>
      <ErrorMessage message={errorMessage} />
    </>
  );
}
