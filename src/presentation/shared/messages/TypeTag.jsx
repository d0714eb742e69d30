import Tag from '../../../components/pills/Tag';
import { wordFor } from '../../../utils/codes';
import { typeLook } from './threadLooks';

const TypeTag = ({ type }) => <Tag label={wordFor('messages.types', type)} {...typeLook(type)} />;

export default TypeTag;
