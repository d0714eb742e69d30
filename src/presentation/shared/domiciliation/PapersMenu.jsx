import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';
import ErrorNotice from '../../../components/feedback/ErrorNotice';
import Stack from '../../../components/layout/Stack';
import { colors } from '../../../constants/theme';
import { useAction } from '../../../lib/core/useAction';
import { fetchPaper } from '../../../lib/domiciliation';

const ICONS = {
  certificate: 'ribbon-outline',
  'signed-copy': 'document-lock-outline',
  contract: 'document-text-outline',
  'paper-copy': 'document-attach-outline',
};

/** A file's PDFs. `withOriginal` adds the contract as uploaded, which is what the SHA-256 is of. */
const PapersMenu = ({ file, withOriginal }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useAction(
    async (paper) =>
      ['contract', 'paper-copy'].includes(paper)
        ? { key: file.contract_pdf_key }
        : fetchPaper(file.id, paper),
    {
      refresh: false,
      onSuccess: ({ key }, paper) =>
        navigation.navigate('FileViewer', {
          fileKey: key,
          name: t(`domiciliation.papers.${paper}.label`),
        }),
    },
  );
  const papers = [
    file.can_certify && 'certificate',
    file.signed_at && 'signed-copy',
    file.contract_pdf_key && (file.is_on_paper ? 'paper-copy' : withOriginal && 'contract'),
  ].filter(Boolean);
  if (papers.length === 0) return null;

  return (
    <Stack gap="sm">
      <Menu>
        {papers.map((paper) => (
          <MenuRow
            key={paper}
            icon={ICONS[paper]}
            tone="lagoon"
            label={t(`domiciliation.papers.${paper}.label`)}
            detail={t(`domiciliation.papers.${paper}.detail`, {
              at: file.signed_at,
              name: file.signer_name,
            })}
            trailing={
              open.busy &&
              open.input === paper && <ActivityIndicator aria-hidden color={colors.lagoon} />
            }
            disabled={open.offline}
            onPress={() => open.run(paper)}
          />
        ))}
      </Menu>
      <ErrorNotice error={open.error} />
    </Stack>
  );
};

export default PapersMenu;
