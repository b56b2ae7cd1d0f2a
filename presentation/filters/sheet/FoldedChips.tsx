import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stacks';
import { SPACE } from '../../constants/metrics';

interface Props<Option> {
  options: readonly Option[];
  /** How many show before "more" is pressed, besides those that were chosen earlier. */
  shown: number;
  chosen: readonly Option[];
  chipOf: (option: Option) => ReactNode;
  leading?: ReactNode;
}

const styles = StyleSheet.create({
  chips: { columnGap: SPACE.sm },
  more: { paddingHorizontal: SPACE.sm },
});

export function FoldedChips<Option>({
  options,
  shown,
  chosen,
  chipOf,
  leading,
}: Props<Option>): ReactNode {
  // Fixed at opening, so that a chip does not vanish under the finger that turns it off.
  const [chosenEarlier] = useState(chosen);
  const [unfolded, setUnfolded] = useState(false);
  const visible = options.filter(
    (option, index) => unfolded || index < shown || chosenEarlier.includes(option),
  );
  const folded = options.length - visible.length;
  return (
    <Row wrap style={styles.chips}>
      {leading}
      {visible.map(chipOf)}
      {folded > 0 && (
        <Button
          kind="link"
          label={`${folded} more`}
          onPress={() => setUnfolded(true)}
          style={styles.more}
        />
      )}
    </Row>
  );
}
