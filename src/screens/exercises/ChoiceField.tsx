import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../components/ChipGroup';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { joinLabel } from '../../i18n/formatters';
import { spacing } from '../../theme';

interface ChoiceFieldProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  getLabel: (option: Value) => string;
  onChange: (value: Value) => void;
}

/** A single choice whose options stay collapsed until its row is pressed. */
export function ChoiceField<Value extends string>(props: ChoiceFieldProps<Value>) {
  const { label, value, getLabel, onChange } = props;
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Row
        aria-label={joinLabel(label, getLabel(value))}
        aria-expanded={isExpanded}
        label={label}
        title={getLabel(value)}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.options}>
          <ChipGroup
            {...props}
            onChange={(option) => {
              onChange(option);
              setIsExpanded(false);
            }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { paddingVertical: spacing.sm },
});
