import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSystems, type AlarmSystem } from '../../../entities/system';
import { selectTemplates, type TemplatesState } from '../../../entities/template';
import {
  Gutter,
  Icon,
  ListRow,
  RowDisc,
  SectionLabel,
  Sheet,
  Typography,
} from '../../../shared/ui';

interface TemplateSheetProps {
  /** Lists the templates of this system only. */
  systemId?: string;
  onSelect(systemId: string, templateId: string): void;
  onClose(): void;
}

function TemplateRows({
  system,
  onSelect,
}: { system: AlarmSystem } & Pick<TemplateSheetProps, 'onSelect'>) {
  const { t } = useTranslation();
  const templates = useSelector(
    (state: TemplatesState) => selectTemplates(state, system.id)?.taskTemplates,
  );

  if (!templates?.length) {
    return (
      <Gutter>
        <Typography variant="small" tone="secondary" isCentered>
          {t(templates ? 'tasks.launch.noTemplates' : 'tasks.launch.templatesUnavailable')}
        </Typography>
      </Gutter>
    );
  }
  return templates.map(template => (
    <ListRow
      key={template.id}
      leading={<RowDisc icon="wrench" />}
      title={template.title}
      subtitle={template.groupNames.join(', ')}
      trailing={template.requiresPin && <Icon name="lock" size={20} tone="secondary" />}
      onPress={() => onSelect(system.id, template.id)}
    />
  ));
}

export function TemplateSheet({ systemId, onSelect, onClose }: TemplateSheetProps) {
  const { t } = useTranslation();
  const systems = useSelector(selectSystems).filter(({ id }) => !systemId || id === systemId);
  return (
    <Sheet title={t('tasks.launch.title')} description={t('tasks.launch.choose')} onClose={onClose}>
      {systems.flatMap(system => [
        systems.length > 1 && (
          <SectionLabel key={`${system.id}:name`} label={system.profile.name} />
        ),
        <TemplateRows key={system.id} system={system} onSelect={onSelect} />,
      ])}
    </Sheet>
  );
}
