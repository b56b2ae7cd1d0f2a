import type { ServiceDirectory, StreamingService } from '@/domain/entities/service';

/** Splits the services into those known to be in a country and the rest, each in the operator's order. */
export function servicesByReach(
  { services, coverage }: ServiceDirectory,
  country: string,
): { local: StreamingService[]; elsewhere: StreamingService[] } {
  const isLocal = (service: StreamingService): boolean =>
    (coverage[country]?.[service.id]?.offers ?? 0) > 0;
  return {
    local: services.filter(isLocal),
    elsewhere: services.filter((service) => !isLocal(service)),
  };
}
