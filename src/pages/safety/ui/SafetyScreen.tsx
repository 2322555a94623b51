import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import type { TabRoutes } from '../../../shared/navigation';
import { ChipBar, Page } from '../../../shared/ui';
import { BabyPhone } from '../../../widgets/baby-phone';
import { LoneWorkerSection } from './LoneWorkerSection';

export function SafetyScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Safety'>) {
  const { t } = useTranslation();
  const section = route.params?.section ?? 'loneWorker';
  return (
    <Page title={t('common.tabs.safety')}>
      <ChipBar
        options={[
          { value: 'loneWorker', label: t('loneWorker.sections.loneWorker') },
          { value: 'babyPhone', label: t('loneWorker.sections.babyPhone') },
        ]}
        selectedValue={section}
        onSelect={selectedSection => navigation.setParams({ section: selectedSection })}
      />
      {section === 'babyPhone' && <BabyPhone />}
      {section === 'loneWorker' && <LoneWorkerSection />}
    </Page>
  );
}
