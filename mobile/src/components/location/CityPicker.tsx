import { useState } from 'react';
import { View } from 'react-native';
import { SHORTEST_CITY_QUERY, useCities } from '../../api/location';
import { usePausedText } from '../../hooks/usePausedText';
import type { City } from '../../lib/shared';
import { useTheme } from '../../theme';
import { Field, QueryView, Row, Text } from '../ui';

interface Props {
  onPick: (city: City) => void;
  disabled?: boolean;
}

function Matches({ query, onPick, disabled }: Props & { query: string }) {
  const cities = useCities(query);
  return (
    <QueryView query={cities} skeletonRows={2}>
      {(found) =>
        found.length === 0 ? (
          <Text role="status" color="supporting">
            That place isn’t in Brolly’s list. Try a larger city nearby.
          </Text>
        ) : (
          found.map((city) => (
            <Row
              key={city.label}
              icon="location-outline"
              title={city.name}
              subtitle={city.label.slice(`${city.name}, `.length)}
              onPress={() => onPick(city)}
              disabled={disabled}
              testID="city"
            />
          ))
        )
      }
    </QueryView>
  );
}

/** A search of the bundled city list, to go inside a sheet. */
export function CityPicker(props: Props) {
  const { space } = useTheme();
  const [typed, setTyped] = useState('');
  const query = usePausedText(typed);

  return (
    <View style={{ gap: space.sm }}>
      <Field
        label="City"
        placeholder="Leeds, or Portland, Maine"
        hint="City data from GeoNames, CC BY 4.0"
        value={typed}
        onChangeText={setTyped}
        maxLength={120}
        autoFocus
        autoCorrect={false}
        autoCapitalize="words"
        returnKeyType="search"
      />
      {query.length >= SHORTEST_CITY_QUERY && <Matches query={query} {...props} />}
    </View>
  );
}
