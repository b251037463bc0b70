import type { Instant } from '@carreta/domain/models/primitives';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/cards/Banner';
import { ReasonSheet } from '../../components/dialogs/ReasonSheet';
import { useFormatters } from '../../hooks/core/useFormatters';

interface VoidButtonProps {
  label: string;
  /** The question that names the document. */
  title: string;
  consequence: string;
  onConfirm(reason: string): Promise<void>;
}

/** Voids, cancels or reverses a document after asking for the reason. */
export function VoidButton({ label, title, consequence, onConfirm }: VoidButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="dangerTonal" icon="cancel" label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ReasonSheet
          title={title}
          message={consequence}
          confirmLabel={label}
          onConfirm={onConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

interface VoidBannerProps {
  title: string;
  voidedAt: Instant | null;
  reason: string | null;
}

/** Renders nothing for a document that stands. */
export function VoidBanner({ title, voidedAt, reason }: VoidBannerProps): ReactNode {
  const { formatDateTime } = useFormatters();
  if (voidedAt === null) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="cancel"
      title={`${title} · ${formatDateTime(voidedAt)}`}
      message={reason ?? undefined}
    />
  );
}
