import grip from 'ionicons/dist/svg/reorder-three-outline.svg';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { dotted, titleLength } from '@/domain/policies/wording';
import { TAKES_ALL_DRAGS } from '../components/dragStyles';
import { Icon } from '../components/Icon';
import { Column, Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { HEIGHT, RADIUS, SPACE } from '../constants/metrics';
import { OptionsButton } from '../library/OptionsButton';
import { NO_DETAILS, useSavedCard } from '../library/useSavedCard';
import { themedStyles } from '../theme/theme';
import { TitleRow } from '../titles/TitleRow';

const useStyles = themedStyles((colours) => ({
  row: { borderBottomWidth: 1, borderBottomColor: colours.line },
  lifted: {
    position: 'absolute',
    top: 0,
    bottom: -1,
    left: -SPACE.sm,
    right: -SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colours.raised,
    boxShadow: '0 10px 24px #00000059',
  },
  rank: { minWidth: 22 },
  grip: {
    ...TAKES_ALL_DRAGS,
    width: HEIGHT.control,
    height: HEIGHT.topBar,
    marginRight: -SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

interface Props {
  imdbId: string;
  rank: number;
  draggable: boolean;
  onOptions: (imdbId: string) => void;
}

export function RankedRow({ imdbId, rank, draggable, onOptions }: Props): ReactNode {
  const styles = useStyles();
  const { card, known, open } = useSavedCard(imdbId);
  const startDrag = useReorderableDrag();
  const lifted = useIsActive();
  return (
    <Row gap="sm" style={styles.row}>
      {lifted && <View testID="lifted-row" style={styles.lifted} />}
      <Text
        variant={rank < 100 ? 'heading' : 'captionBold'}
        tone={lifted ? 'accentText' : 'faint'}
        centred
        style={styles.rank}
      >
        {rank}
      </Text>
      <Column fill>
        <TitleRow
          card={card}
          facts={known ? dotted(card.year, titleLength(card)) : NO_DETAILS}
          onPress={open}
        >
          <Row>
            <OptionsButton titleName={card.name} onPress={() => onOptions(imdbId)} />
            {draggable && (
              <View
                aria-hidden
                testID="drag-handle"
                onStartShouldSetResponder={() => true}
                onResponderGrant={() => startDrag()}
                style={styles.grip}
              >
                <Icon glyph={grip} size={26} tone={lifted ? 'accentText' : 'muted'} />
              </View>
            )}
          </Row>
        </TitleRow>
      </Column>
    </Row>
  );
}
