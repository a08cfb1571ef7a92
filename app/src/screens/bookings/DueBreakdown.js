import { rupees } from '#core/money.js';
import { Divider, KeyValue } from '../../components';

/** How `dues` arrives at what is due. */
export function DueBreakdown({ priceAmount, vasAmount, discountAmount, tradeInAmount, due }) {
  return (
    <>
      <KeyValue label="Price" value={rupees(priceAmount)} />
      {vasAmount > 0 && <KeyValue label="Billed VAS" value={`+${rupees(vasAmount)}`} />}
      {discountAmount > 0 && <KeyValue label="Discounts" value={rupees(-discountAmount)} />}
      {tradeInAmount > 0 && <KeyValue label="Trade-in" value={rupees(-tradeInAmount)} />}
      <Divider />
      <KeyValue strong label="Due" value={rupees(due)} />
    </>
  );
}
