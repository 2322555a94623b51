import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { selectLaunchDrafts } from '../../../entities/draft';
import { Notice } from '../../../shared/ui';

/** The tasks that the user began but did not launch, or that the server refused. */
export function LaunchDrafts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drafts = useSelector(selectLaunchDrafts, shallowEqual);
  return drafts.map(
    ({ systemId, id, text, launch }) =>
      launch && (
        <Notice
          key={id}
          tone="secondary"
          icon="theme"
          title={t('tasks.launch.draft')}
          description={launch.location || text.slice(0, 80)}
          onPress={() => navigation.navigate('NewTask', { systemId, id, initialLaunch: launch })}
        />
      ),
  );
}
