import { useTranslation } from 'react-i18next';

import { useBadges } from '../lib/home';
import { tabRoutes } from './routes';

/** A section's tabs, as the tab bar and the side bar both show them. */
export const useTabs = (section, current) => {
  const { t } = useTranslation();
  const badges = useBadges();
  return tabRoutes[section].map(({ name, tab }) => {
    const selected = name === current;
    const label = t(`common.tabs.${name}`);
    const count = badges[tab.badge];
    return {
      name,
      label,
      count,
      selected,
      icon: selected ? tab.icon : `${tab.icon}-outline`,
      access: {
        role: 'tab',
        'aria-selected': selected,
        'aria-label': count > 0 ? `${label}, ${t(`common.badges.${tab.badge}`, { count })}` : label,
      },
    };
  });
};
