import { useLocalSearchParams, useNavigation } from 'expo-router';
import { z } from 'zod/v3';
import { ENTRY_SORTS } from '@/domain/policies/library/entrySorter';

export const STATUS_TABS = ['watching', 'watchlist', 'watched'] as const;

/** Anyone can edit an address, so what makes no sense is dropped and the rest stands. */
function lenient<Value>(schema: z.ZodType<Value>): z.ZodCatch<z.ZodOptional<z.ZodType<Value>>> {
  return schema.optional().catch(undefined);
}

const paramsSchema = z.object({
  tab: lenient(z.enum([...STATUS_TABS, 'lists'])),
  q: lenient(z.string().min(1)),
  myRating: lenient(z.union([z.literal('none'), z.coerce.number().int().min(1).max(5)])),
  director: lenient(z.string().min(1)),
  watchedYear: lenient(z.coerce.number().int().positive()),
  sort: lenient(z.enum(ENTRY_SORTS)),
  order: lenient(z.literal('reversed')),
});
export type LibraryParams = z.infer<typeof paramsSchema>;
export type ChangeParams = (change: LibraryParams) => void;

/** Library's state, kept in its address. */
export function useLibraryParams(): [LibraryParams, ChangeParams] {
  // Unlike the router's, this reaches Library even when another screen has opened meanwhile.
  const navigation = useNavigation<{ setParams: ChangeParams }>();
  return [paramsSchema.parse(useLocalSearchParams()), navigation.setParams];
}
