import { useTranslation } from 'react-i18next';

import { useBadges } from '../lib/home';
import { tabRoutes } from './routes';

/** A section's tabs, as the tab bar and the side bar both show them. */
export const useTabs = (section, current) => {
  const { t } = useTranslation();
  const badges = useBadges();
  return tabRoutes[section].map(({ name, icon, badge }) => {
    const selected = name === current;
    const label = t(`common.tabs.${name}`);
    const count = badges[badge];
    return {
      name,
      label,
      count,
      selected,
      icon: selected ? icon : `${icon}-outline`,
      access: {
        role: 'tab',
        'aria-selected': selected,
        'aria-label': count > 0 ? `${label}, ${t(`common.badges.${badge}`, { count })}` : label,
      },
    };
  });
};
