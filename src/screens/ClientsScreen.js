import { memo, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AddButton } from '../components/AddButton';
import { CardList } from '../components/CardList';
import { Banner } from '../components/Banner';
import { TextField } from '../components/form/TextField';
import { ListCard } from '../components/ListCard';
import { Screen } from '../components/Screen';
import { space } from '../constants/theme';
import { searchClients } from '../domain/clients';
import { useMoney } from '../hooks/useMoney';
import { strings } from '../i18n/strings';
import { selectClients } from '../store/logSlice';

const text = strings.clients;

const ClientRow = memo(function ClientRow({ id, name, hourlyRate, archived, money, onOpen }) {
  return (
    <ListCard
      testID="client-row"
      title={name}
      value={strings.figures.perHour(money.rate(hourlyRate))}
      tone={archived ? 'muted' : 'green'}
      details={archived ? [text.archived] : []}
      onPress={() => onOpen(id)}
    />
  );
});

export function ClientsScreen({ navigation }) {
  const money = useMoney();
  const clients = useSelector(selectClients);
  const [search, setSearch] = useState('');
  const hasClients = clients.length > 0;

  const open = useCallback(
    (clientId) => {
      // An old search would hide a client who has just been added or renamed.
      setSearch('');
      navigation.navigate('ClientEdit', { clientId });
    },
    [navigation],
  );
  const renderClient = ({ item: { id, name, hourlyRate, archived } }) => (
    <ClientRow {...{ id, name, hourlyRate, archived, money }} onOpen={open} />
  );

  return (
    <Screen
      title={strings.tabs.Clients}
      scrolls={false}
      action={<AddButton label={text.add} onPress={() => open()} />}
    >
      {hasClients && (
        <View style={styles.search}>
          <TextField label={text.search} autoCorrect={false} value={search} onChange={setSearch} />
        </View>
      )}
      <CardList
        data={searchClients(clients, search)}
        renderItem={renderClient}
        initialNumToRender={12}
        ListEmptyComponent={
          hasClients ? (
            <Banner icon="magnify" title={text.noMatch} message={text.noMatchHint} />
          ) : (
            <Banner icon="account-outline" title={text.empty} message={text.emptyHint} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.sm },
});
