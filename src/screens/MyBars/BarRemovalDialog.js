import { ConfirmDialog } from '../../components/ConfirmDialog.js';

/** Asks whether the tastings of a removed bar are kept. `removal` comes from `useBarRemoval`. */
export function BarRemovalDialog({ removal: { question, removeBar, cancel } }) {
  if (!question) return null;
  const { bar, tastingCount } = question;
  const tastings = tastingCount === 1 ? 'tasting' : `${tastingCount} tastings`;
  return (
    <ConfirmDialog
      title={`Remove ${bar.name}?`}
      message="Kept tastings stay on the bar's page."
      actions={[
        { label: `Remove, keep ${tastings}`, onPress: () => removeBar(bar) },
        {
          label: `Remove and delete ${tastings}`,
          mode: 'destructiveText',
          onPress: () => removeBar(bar, { deletesTastings: true }),
        },
      ]}
      onCancel={cancel}
    />
  );
}
