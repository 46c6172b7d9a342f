import { useState, type ReactNode } from "react";

import { ContactTimeField, DEFAULT_CONTACT_TIME } from "@/components/orbit/contact-time-field";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { useRecordContact, useRestartFromContact } from "@/hooks/use-orbit";
import { orbitText } from "@/i18n/en/orbit";
import { calculateAttemptMs } from "@/lib/orbit/orbit-time";
import type { Orbit } from "@/types/orbit";

interface ContactDialogProps {
  orbit: Orbit;
  onClose: () => void;
}

/** Confirms that contact happened, and when. Then it offers to start again from that time. */
export function ContactDialog({ orbit, onClose }: ContactDialogProps): ReactNode {
  const [contact, setContact] = useState(DEFAULT_CONTACT_TIME);
  const recordContact = useRecordContact(orbit.id);
  const restart = useRestartFromContact();
  const attempt = recordContact.result;

  if (attempt) {
    const { formatTitle, message, action, cancel } = orbitText.restart;
    return (
      <ConfirmDialog
        text={{ title: formatTitle(calculateAttemptMs(attempt)), message, confirm: action, cancel }}
        action={restart}
        onConfirm={() => restart.run(attempt, onClose)}
        onCancel={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      text={orbitText.contact}
      action={recordContact}
      isConfirmDisabled={contact.error !== null}
      onConfirm={() => recordContact.run(contact.time)}
      onCancel={onClose}
    >
      <ContactTimeField
        label={orbitText.contact.when}
        startAt={orbit.currentStartAt}
        value={contact}
        onChange={setContact}
      />
    </ConfirmDialog>
  );
}
