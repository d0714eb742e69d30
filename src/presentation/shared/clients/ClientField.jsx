import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Touchable from '../../../components/buttons/Touchable';
import Field from '../../../components/inputs/Field';
import InputFrame from '../../../components/inputs/InputFrame';
import Sheet from '../../../components/modals/Sheet';
import Icon from '../../../components/text/Icon';
import Text from '../../../components/text/Text';
import { space } from '../../../constants/theme';
import ClientIdentity from './ClientIdentity';
import ClientList from './ClientList';

/** A form field that holds a client summary, or null. A tap opens the search. */
const ClientField = ({ form, name }) => {
  const { t } = useTranslation();
  const [searching, setSearching] = useState(false);
  const {
    field: { value: client, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });

  const choose = (chosen) => {
    onChange(chosen);
    setSearching(false);
  };

  return (
    <Field label={t('staffClients.clients.field')} error={error?.message}>
      <View>
        <Touchable
          aria-label={
            client ? t('staffClients.clients.change', { name: client.full_name }) : undefined
          }
          onPress={() => setSearching(true)}
        >
          <InputFrame icon={!client && 'search'} invalid={Boolean(error)}>
            <View style={styles.value}>
              {client ? (
                <ClientIdentity client={client}>
                  <Icon name="swap-horizontal" color="primary" />
                </ClientIdentity>
              ) : (
                <Text variant="input" color="hint">
                  {t('staffClients.clients.choose')}
                </Text>
              )}
            </View>
          </InputFrame>
        </Touchable>
        {searching && (
          <Sheet tall title={t('staffClients.clients.title')} onClose={() => setSearching(false)}>
            <ClientList autoFocus onChoose={choose} />
          </Sheet>
        )}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: space.md, paddingRight: space.sm },
});

export default ClientField;
