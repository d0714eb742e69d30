import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import Menu from '../../../../components/cards/Menu';
import MenuRow from '../../../../components/cards/MenuRow';
import ErrorNotice from '../../../../components/feedback/ErrorNotice';
import Sheet from '../../../../components/modals/Sheet';
import { colors } from '../../../../constants/theme';
import { useAction } from '../../../../lib/core/useAction';
import { shareRoster } from '../../../../lib/staffMarket';

const FORMATS = { pdf: { icon: 'print', tone: 'accent' }, csv: { icon: 'grid', tone: 'success' } };

const RosterExportSheet = ({ event, onClose }) => {
  const { t } = useTranslation();
  const share = useAction((format) => shareRoster(event, format), { refresh: false });
  return (
    <Sheet title={t('popup.roster.export')} subtitle={event.title} onClose={onClose}>
      <ErrorNotice error={share.error} />
      <Menu>
        {Object.entries(FORMATS).map(([format, look]) => (
          <MenuRow
            key={format}
            {...look}
            label={t(`popup.roster.${format}.label`)}
            detail={t(`popup.roster.${format}.detail`)}
            trailing={
              share.busy &&
              share.input === format && <ActivityIndicator aria-hidden color={colors.primary} />
            }
            disabled={share.busy || share.offline}
            onPress={() => share.run(format)}
          />
        ))}
      </Menu>
    </Sheet>
  );
};

export default RosterExportSheet;
