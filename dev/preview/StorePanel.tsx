import { useStore } from 'zustand';
import {
  BILLING_SCRIPTS,
  type BillingScript,
  type FakeBilling,
} from '../billing.fake';

const SCRIPT_LABELS: Record<BillingScript, string> = {
  success: 'Succeeds',
  cancelled: 'Is cancelled',
  error: 'Is refused',
  pending: 'Awaits approval',
  delayed: 'Meets a slow store',
  unreachable: 'Cannot reach the store',
};

const STATUS_LABELS = {
  none: 'Pro is not owned.',
  pending: 'A purchase awaits approval.',
  owned: 'Pro is owned.',
};

/** Plays the store's part in the preview. */
export default function StorePanel({ billing }: { billing: FakeBilling }) {
  const { script, status } = useStore(billing.state);

  return (
    <section>
      <h2>Store</h2>
      <label>
        Next purchase{' '}
        <select
          value={script}
          onChange={event =>
            billing.setScript(event.target.value as BillingScript)
          }
        >
          {BILLING_SCRIPTS.map(choice => (
            <option key={choice} value={choice}>
              {SCRIPT_LABELS[choice]}
            </option>
          ))}
        </select>
      </label>
      <p>{STATUS_LABELS[status]}</p>
      <button
        disabled={status !== 'pending'}
        onClick={() => void billing.approve()}
      >
        Approve
      </button>{' '}
      <button
        disabled={status === 'none'}
        onClick={() => void billing.refund()}
      >
        {status === 'pending' ? 'Decline' : 'Refund'}
      </button>
    </section>
  );
}
