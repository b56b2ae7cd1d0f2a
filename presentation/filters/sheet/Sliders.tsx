import { RangeSlider, Slider } from '@react-native-assets/slider';
import { clamp } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { runtimeLabel, yearsLabel } from '@/domain/policies/filterParts';
import { HEIGHT, RADIUS } from '../../constants/metrics';
import { themedStyles, useColours } from '../../theme/theme';
import { useWatchContext } from '../../watch/WatchContextProvider';
import type { FilterProps } from '../filterProps';
import { FilterSection } from './FilterSection';
import { sliderAccess } from './sliderAccess';

// A thumb at the outer end of its track sets no limit.
const FIRST_YEAR = 1920;
const RUNTIME = { min: 20, max: 210, step: 10 };

const KNOB = 28;

const useStyles = themedStyles((colours) => ({
  slider: {
    height: HEIGHT.control,
    marginHorizontal: KNOB / 2,
    marginVertical: -4,
    touchAction: 'none',
  } as ViewStyle,
  target: {
    width: HEIGHT.control,
    height: HEIGHT.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The border keeps two overlapping thumbs distinguishable.
  knob: {
    width: KNOB,
    height: KNOB,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colours.surface,
    backgroundColor: colours.text,
  },
}));

function Thumb(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      <View style={styles.knob} />
    </View>
  );
}

export function YearSlider({ filter, onChange }: FilterProps): ReactNode {
  const styles = useStyles();
  const colours = useColours();
  const thisYear = parseInt(useWatchContext().context.today, 10);
  const from = clamp(filter.yearFrom ?? FIRST_YEAR, FIRST_YEAR, thisYear);
  const to = clamp(filter.yearTo ?? thisYear, from, thisYear);
  const bounds = { valuemin: FIRST_YEAR, valuemax: thisYear };
  return (
    <FilterSection title="Years" hint="Any year" chosen={yearsLabel(filter)}>
      <RangeSlider
        {...sliderAccess([
          {
            ...bounds,
            label: 'From year',
            valuenow: from,
            valuetext: `${filter.yearFrom ?? 'Any'}`,
          },
          { ...bounds, label: 'To year', valuenow: to, valuetext: `${filter.yearTo ?? 'Now'}` },
        ])}
        range={[from, to]}
        minimumValue={FIRST_YEAR}
        maximumValue={thisYear}
        step={1}
        minimumRange={0}
        onValueChange={([yearFrom, yearTo]) =>
          onChange({
            ...filter,
            yearFrom: yearFrom > FIRST_YEAR ? yearFrom : undefined,
            yearTo: yearTo < thisYear ? yearTo : undefined,
          })
        }
        inboundColor={colours.accentMark}
        outboundColor={colours.line}
        CustomThumb={Thumb}
        testID="slider"
        style={styles.slider}
      />
    </FilterSection>
  );
}

export function RuntimeSlider({ filter, onChange }: FilterProps): ReactNode {
  const styles = useStyles();
  const colours = useColours();
  const minutes = clamp(filter.maxRuntime ?? RUNTIME.max, RUNTIME.min, RUNTIME.max);
  const chosen = runtimeLabel(filter);
  return (
    <FilterSection title="Runtime" hint="Any length" chosen={chosen}>
      <Slider
        {...sliderAccess([
          {
            label: 'Longest runtime',
            valuemin: RUNTIME.min,
            valuemax: RUNTIME.max,
            valuenow: minutes,
            valuetext: chosen ?? 'Any length',
          },
        ])}
        value={minutes}
        minimumValue={RUNTIME.min}
        maximumValue={RUNTIME.max}
        step={RUNTIME.step}
        onValueChange={(value) =>
          onChange({ ...filter, maxRuntime: value < RUNTIME.max ? value : undefined })
        }
        minimumTrackTintColor={colours.accentMark}
        maximumTrackTintColor={colours.line}
        CustomThumb={Thumb}
        testID="slider"
        style={styles.slider}
      />
    </FilterSection>
  );
}
