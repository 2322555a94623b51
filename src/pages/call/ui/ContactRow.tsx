import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getPartyIcon } from '../../../entities/call';
import {
  selectIsContactOnDuty,
  type Contact,
  type ContactsRootState,
} from '../../../entities/contact';
import { selectSystemLabel, type SystemsState } from '../../../entities/system';
import { startCall } from '../../../features/start-call';
import { useAppDispatch } from '../../../shared/store';
import { IconButton, RowDisc, StatusLine, Typography } from '../../../shared/ui';
import { describeContact, describeDuty, getContactRequest } from '../model/contactDescriptions';
import { useDialTarget } from '../model/useDialTarget';
import { RowWithAction } from './RowWithAction';

interface ContactRowProps {
  contact: Contact;
  isSelected?: boolean;
  onSelect(contactId: string): void;
}

export const ContactRow = memo(function ContactRow({
  contact,
  isSelected,
  onSelect,
}: ContactRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id, name, numbers, systemId } = contact;
  const firstNumber = numbers[0]?.number ?? '';
  const isInternal = useDialTarget(firstNumber, systemId)?.route === 'internal';
  const isOnDuty = useSelector((state: ContactsRootState) => selectIsContactOnDuty(state, contact));
  const systemLabel = useSelector((state: SystemsState) =>
    selectSystemLabel(state, systemId ?? ''),
  );
  const description = [describeContact(t, contact, isInternal), systemLabel]
    .filter(Boolean)
    .join(' · ');

  function callContact() {
    if (numbers.length > 1) onSelect(id);
    else void dispatch(startCall(getContactRequest(contact, firstNumber)));
  }

  return (
    <RowWithAction
      leading={<RowDisc icon={getPartyIcon(contact)} name={name} />}
      title={name}
      isSelected={isSelected}
      onPress={() => onSelect(id)}
      action={
        <IconButton
          icon="phone"
          label={t('calls.actions.callName', { name })}
          onPress={callContact}
        />
      }
    >
      {isOnDuty === undefined ? (
        <Typography variant="meta" tone="secondary">
          {description}
        </Typography>
      ) : (
        <StatusLine
          label={`${describeDuty(t, isOnDuty)} · ${description}`}
          tone={isOnDuty ? 'success' : 'secondary'}
          isHollow={!isOnDuty}
        />
      )}
    </RowWithAction>
  );
});
