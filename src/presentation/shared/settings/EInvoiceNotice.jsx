import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/cards/Card';
import MenuRow from '../../../components/cards/MenuRow';
import { useViewer } from '../../../lib/home';
import { wordFor } from '../../../utils/codes';
import SettingsSheet from './SettingsSheet';
import { SECTIONS } from './sections';

/** Names the settings that keep invoices from being e-invoices, and opens the form of the first. */
const EInvoiceNotice = ({ gaps }) => {
  const { t } = useTranslation();
  const centre = useViewer().data?.centre;
  const [editing, setEditing] = useState(null);
  const section = Object.keys(SECTIONS).find((name) =>
    gaps.some((gap) => gap in SECTIONS[name].fields),
  );
  if (!section || !centre) return null;

  return (
    <Card stripe="warning">
      <MenuRow
        icon="document-text-outline"
        tone="warning"
        label={t('accounting.gaps.title')}
        detail={t('accounting.gaps.text', {
          fields: gaps.map((gap) => wordFor('centre.settings.fields', gap)).join(' · '),
        })}
        onPress={() => setEditing(section)}
      />
      {editing && (
        <SettingsSheet section={editing} centre={centre} onClose={() => setEditing(null)} />
      )}
    </Card>
  );
};

export default EInvoiceNotice;
