import { useTranslation } from 'react-i18next';

import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';

const GROUPS = [
  {
    fate: 'erased',
    tone: 'primary',
    icons: {
      profile: 'person-outline',
      documents: 'folder-open-outline',
      requests: 'chatbubbles-outline',
    },
  },
  {
    fate: 'kept',
    tone: 'neutral',
    icons: { invoices: 'receipt-outline', contracts: 'business-outline' },
  },
];

/** What the centre holds about a client, by what deleting the account does to it. */
const DataKinds = () => {
  const { t } = useTranslation();
  return GROUPS.map(({ fate, tone, icons }) => (
    <Menu key={fate} title={t(`account.data.${fate}`)}>
      {Object.entries(icons).map(([kind, icon]) => (
        <MenuRow
          key={kind}
          icon={icon}
          tone={tone}
          label={t(`account.data.kinds.${kind}.label`)}
          detail={t(`account.data.kinds.${kind}.detail`)}
        />
      ))}
    </Menu>
  ));
};

export default DataKinds;
