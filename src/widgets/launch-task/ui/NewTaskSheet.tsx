import { useNavigation } from '@react-navigation/native';
import { v4 as createUuid } from 'uuid';
import { TemplateSheet } from './TemplateSheet';

interface NewTaskSheetProps {
  /** The alarm that the task is launched from. */
  alarm?: { systemId: string; id: string; location: string };
  onClose(): void;
}

/** Asks for a template, and then opens the form. */
export function NewTaskSheet({ alarm, onClose }: NewTaskSheetProps) {
  const navigation = useNavigation();

  function openForm(systemId: string, templateId: string) {
    onClose();
    navigation.navigate('NewTask', {
      systemId,
      id: createUuid(),
      initialLaunch: { templateId, location: alarm?.location ?? '', alarmId: alarm?.id },
    });
  }

  return <TemplateSheet systemId={alarm?.systemId} onSelect={openForm} onClose={onClose} />;
}
