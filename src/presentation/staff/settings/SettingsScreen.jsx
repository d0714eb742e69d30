import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import QueryView from '../../../components/lists/QueryView';
import { useHome } from '../../../lib/home';
import SettingsSheet from '../../shared/settings/SettingsSheet';
import { SECTIONS } from '../../shared/settings/sections';
import LetterheadCard from './components/LetterheadCard';

const GROUPS = {
  centre: ['identity', 'contact', 'links'],
  sales: ['bank', 'billing', 'domiciliation'],
  books: ['mentions', 'accounts'],
};

const SettingsScreen = () => {
  const { t } = useTranslation();
  const home = useHome();
  const [editing, setEditing] = useState(null);

  const row = (section, centre) => {
    const summary = SECTIONS[section].summary(centre, t).filter(Boolean).join(' · ');
    return (
      <MenuRow
        key={section}
        icon={SECTIONS[section].icon}
        tone={summary ? 'primary' : 'warning'}
        label={t(`centre.settings.sections.${section}.title`)}
        detail={summary || t('centre.settings.toFillIn')}
        onPress={() => setEditing(section)}
      />
    );
  };

  return (
    <Screen title={t('centre.settings.title')}>
      <QueryView query={home}>
        {({ centre }) => (
          <>
            <ScrollBody query={home}>
              <LetterheadCard centre={centre} />
              {Object.entries(GROUPS).map(([group, sections]) => (
                <Menu key={group} title={t(`centre.settings.groups.${group}`)}>
                  {sections.map((section) => row(section, centre))}
                </Menu>
              ))}
            </ScrollBody>
            {editing && (
              <SettingsSheet section={editing} centre={centre} onClose={() => setEditing(null)} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default SettingsScreen;
