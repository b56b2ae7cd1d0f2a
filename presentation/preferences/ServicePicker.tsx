import { xor } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import type { ServiceDirectory, StreamingService } from '@/domain/entities/service';
import { servicesByReach } from '@/domain/policies/serviceOrder';
import { Column, Row } from '../components/Stacks';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { Tick } from '../components/Tick';
import { TileGrid } from '../components/TileGrid';
import { RADIUS, SPACE } from '../constants/metrics';
import { themedStyles } from '../theme/theme';
import { ServiceMark } from '../watch/ServiceMark';

interface Props {
  directory: ServiceDirectory;
  country: string;
  chosen: string[];
  onChange: (serviceIds: string[]) => void;
}

const useStyles = themedStyles((colours) => ({
  tile: {
    minHeight: 108,
    padding: SPACE.md,
    paddingRight: SPACE.sm,
    gap: SPACE.sm,
    justifyContent: 'space-between',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  chosen: { borderColor: colours.owned, backgroundColor: colours.ownedSoft },
  marks: { alignItems: 'flex-start' },
}));

export function ServicePicker({ directory, country, chosen, onChange }: Props): ReactNode {
  const styles = useStyles();
  const { local, elsewhere } = servicesByReach(directory, country);

  function renderTile(service: StreamingService, width: number): ReactNode {
    const on = chosen.includes(service.id);
    return (
      <Tappable
        role="checkbox"
        aria-checked={on}
        onPress={() => onChange(xor(chosen, [service.id]))}
        style={[styles.tile, on && styles.chosen, { width }]}
      >
        <Row spread style={styles.marks}>
          <ServiceMark service={service} size={44} />
          <Tick on={on} tone="owned" />
        </Row>
        <Text variant="chip" tone={on ? 'owned' : 'text'}>
          {service.name}
        </Text>
      </Tappable>
    );
  }

  return (
    <Column gap="md">
      <TileGrid
        label="Services"
        items={local}
        keyOf={(service) => service.id}
        renderTile={renderTile}
      />
      {local.length > 0 && elsewhere.length > 0 && (
        <Text variant="overline" tone="faint">
          In other countries
        </Text>
      )}
      <TileGrid
        label="Services in other countries"
        items={elsewhere}
        keyOf={(service) => service.id}
        renderTile={renderTile}
      />
    </Column>
  );
}
