import { Fragment, type ReactNode } from 'react';
import type { Acquaintance } from '@/domain/entities/friendship';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ContactRow } from './ContactRow';

interface Props {
  contacts: Acquaintance[];
  onMenu?: (username: string) => void;
}

export function ContactsCard({ contacts, onMenu }: Props): ReactNode {
  return (
    <Card style={{ paddingVertical: 0 }}>
      {contacts.map((contact, index) => (
        <Fragment key={contact.uid}>
          {index > 0 && <Divider />}
          <ContactRow contact={contact} onMenu={onMenu} />
        </Fragment>
      ))}
    </Card>
  );
}
