import { uniq } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { COUNTRIES } from '@/domain/policies/countries';
import { formatAmount } from '@/domain/policies/money';
import type { PlanForm } from '@/domain/policies/subscriptions/planForm';
import { Field } from '../../components/Field';
import { Segmented } from '../../components/Segmented';
import { SelectField } from '../../components/select/SelectField';
import { Column, Row } from '../../components/Stacks';
import { TextField } from '../../components/TextField';
import { TYPE } from '../../constants/typography';

const CURRENCIES = uniq(
  [...COUNTRIES.values()].flatMap((country) => country.currency ?? []),
).sort();
const CYCLES = [
  { value: 'monthly', label: 'Monthly' },
  { value: 'yearly', label: 'Yearly' },
];

export function PriceFields({ control }: { control: Control<PlanForm> }): ReactNode {
  const { field, fieldState } = useController({ control, name: 'price' });
  const { ref, value, onChange } = field;
  const currency = useController({ control, name: 'currency', rules: { deps: 'price' } }).field;
  const cycle = useController({ control, name: 'cycle' }).field;
  return (
    <>
      <Row gap="md" style={{ alignItems: 'flex-start' }}>
        <Column fill>
          <TextField
            ref={ref}
            label="Price"
            inputMode="decimal"
            placeholder={formatAmount(0, currency.value)}
            error={fieldState.error?.message}
            value={value}
            onChangeText={onChange}
            style={TYPE.title}
          />
        </Column>
        <Column style={{ minWidth: 118 }}>
          <SelectField
            label="Currency"
            choices={uniq([currency.value, ...CURRENCIES]).map((code) => ({
              value: code,
              label: code,
            }))}
            value={currency.value}
            onChange={currency.onChange}
          />
        </Column>
      </Row>
      <Field label="Billed">
        <Segmented label="Billed" segments={CYCLES} value={cycle.value} onChange={cycle.onChange} />
      </Field>
    </>
  );
}
