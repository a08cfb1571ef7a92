import { Fragment } from 'react';
import { Divider, LinkRow, Section, Table, Text } from '../../components';
import { useWide } from '../../hooks';
import { dotted } from '../../utils';
import { counts } from './counts';

const columns = [
  {
    key: 'outletName',
    title: 'Outlet',
    flex: 2,
    render: (row) => <Text variant="label">{row.outletName}</Text>,
  },
  ...counts.map(({ key, short }) => ({ key, title: short, align: 'right' })),
];

const summaryOf = (outlet) =>
  dotted(...counts.map(({ key, short }) => outlet[key] > 0 && `${short}\u00A0${outlet[key]}`)) ||
  'Nothing open';

/** Six columns do not fit a phone, so there each outlet is a row with its counts beneath. */
export function OutletTable({ outlets, onChoose }) {
  const wide = useWide();
  return (
    <Section title="By outlet">
      {wide ? (
        <Table
          columns={columns}
          rows={outlets}
          keyOf={(row) => row.outletId}
          onRowPress={(row) => onChoose(row.outletId)}
        />
      ) : (
        outlets.map((outlet) => (
          <Fragment key={outlet.outletId}>
            <Divider />
            <LinkRow
              title={outlet.outletName}
              subtitle={summaryOf(outlet)}
              onPress={() => onChoose(outlet.outletId)}
            />
          </Fragment>
        ))
      )}
    </Section>
  );
}
