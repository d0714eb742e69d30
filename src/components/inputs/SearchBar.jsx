import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_LENGTH } from '../../constants/limits';
import IconButton from '../buttons/IconButton';
import Input from './Input';

const TYPING_PAUSE_MS = 250;

/** Calls `onSearch`, which must keep its identity, once typing pauses. */
const SearchBar = ({ label, onSearch, ...props }) => {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <Input
      icon="search"
      label={label}
      placeholder={label}
      value={text}
      onChangeText={setText}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_LENGTH.name}
      trailing={
        Boolean(text) && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('common.clear')}
            onPress={() => setText('')}
          />
        )
      }
      {...props}
    />
  );
};

export default SearchBar;
