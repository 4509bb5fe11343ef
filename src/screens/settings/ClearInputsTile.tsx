import { useState, type ReactElement } from 'react';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Sheet } from '@/components/Sheet';
import { Tile } from '@/components/Tile';
import { clearAllInputs } from '@/state/inputs';
import { showToast } from '@/state/toast';

export function ClearInputsTile(): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const clear = async (): Promise<void> => {
    setIsAsking(false);
    const isCleared = await clearAllInputs();
    showToast({
      text: isCleared ? 'Remembered inputs cleared' : 'Could not clear the stored inputs. Try again.',
    });
  };
  return (
    <>
      <Tile title="Clear all remembered inputs" icon="delete-outline" onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Sheet
          title="Clear all inputs?"
          onClose={() => setIsAsking(false)}
          action={<ActionButton label="Clear all" surface="danger" onPress={clear} />}
        >
          <AppText>Every tool goes back to its defaults. Your settings stay. This cannot be undone.</AppText>
        </Sheet>
      )}
    </>
  );
}
