import { uniq } from 'es-toolkit/array';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Title, TitleCard } from '@/domain/entities/title';
import { filterToParams } from '@/domain/policies/filterParams';
import { Chip } from '../components/Chip';
import { Bone, Skeleton } from '../components/Skeleton';
import { Column, Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';

const BILLED_CAST = 10;

interface LinksProps<Name> {
  label: string;
  names: Name[] | undefined;
  paramsOf: (name: Name) => Record<string, string | undefined>;
}

function BrowseLinks<Name extends string>({ label, names, paramsOf }: LinksProps<Name>): ReactNode {
  if (!names?.length) return null;
  return (
    <View role="group" aria-label={label} style={{ maxWidth: '100%', gap: 2 }}>
      <Text variant="overline" tone="faint">
        {label}
      </Text>
      <Row wrap style={{ columnGap: SPACE.sm }}>
        {uniq(names).map((name) => (
          <Chip
            key={name}
            role="link"
            label={name}
            onPress={() => router.push({ pathname: '/browse', params: paramsOf(name) })}
          />
        ))}
      </Row>
    </View>
  );
}

interface Props {
  card: TitleCard;
  title: Title | undefined;
  loading: boolean;
}

/** The plot, and the people and genres that lead to other titles. */
export function TitleAbout({ card, title, loading }: Props): ReactNode {
  return (
    <Column gap="md">
      {loading && !title && (
        <Skeleton style={{ gap: SPACE.sm, paddingVertical: SPACE.xs }}>
          <Bone height={13} />
          <Bone width="70%" height={13} />
        </Skeleton>
      )}
      {title?.plot ? <Text tone="muted">{title.plot}</Text> : null}
      {title?.originalName && title.originalName !== title.name ? (
        <Text variant="caption" tone="faint">
          Original title: {title.originalName}
        </Text>
      ) : null}
      <BrowseLinks
        label={card.type === 'series' ? 'Made by' : 'Directed by'}
        names={card.directors}
        paramsOf={(person) => ({ person })}
      />
      <BrowseLinks
        label="Starring"
        names={title?.cast?.slice(0, BILLED_CAST)}
        paramsOf={(person) => ({ person })}
      />
      <BrowseLinks
        label="Genres"
        names={card.genres}
        paramsOf={(genre) => filterToParams({ genres: [genre] })}
      />
    </Column>
  );
}
