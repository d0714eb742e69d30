import { useTranslation } from 'react-i18next';

import Tag from '../../../components/pills/Tag';
import { TYPE_LOOKS } from './threadLooks';

const TypeTag = ({ type }) => {
  const { t } = useTranslation();
  return <Tag label={t(`messages.types.${type}`)} {...TYPE_LOOKS[type]} />;
};

export default TypeTag;
