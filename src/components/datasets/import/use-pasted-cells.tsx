import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/sheet';
import { useWorkspace } from '@/contexts/workspace-context';
import { useWrite } from '@/hooks/use-write';
import { useLanguage } from '@/i18n/language-store';
import { showToast } from '@/lib/toast';
import { readPastedCells } from '@/services/file-upload';
import type { Field } from '@core/datasets/fields';
import type { PastedCells } from '@core/datasets/file-reading';

import { type ImportChoices, NO_CHOICES } from './import-choices';
import { QuestionCards } from './question-cards';

interface Paste {
  text: string;
  choices: ImportChoices;
}

/**
 * Has the server read the clipboard as it reads a file: into `fields`, or into fields that it guesses. The
 * caller renders `questionSheet`, and gets the rows once no question is open.
 */
export function usePastedCells(fields: Field[] | undefined, onRead: (cells: PastedCells) => void) {
  const { t } = useTranslation('imports');
  const language = useLanguage();
  const { workspaceId } = useWorkspace();
  const [openPaste, setOpenPaste] = useState<(Paste & { cells: PastedCells }) | null>(null);
  const reading = useWrite(({ text, choices }: Paste) =>
    readPastedCells({ workspaceId, text, fields, language, ...choices }),
  );

  function readPaste(paste: Paste) {
    // A second answer may follow before this one's reading arrives, and must build on it.
    setOpenPaste((current) => current && { ...current, ...paste });
    reading.mutate(paste, {
      onSuccess: (cells) => {
        setOpenPaste(cells.questions.length > 0 ? { ...paste, cells } : null);
        if (cells.questions.length === 0) onRead(cells);
      },
    });
  }

  async function pasteCells() {
    // A refused permission reads as an empty clipboard, which is how iOS reports it too.
    const text = await getStringAsync().catch(() => '');
    if (text.trim() === '') showToast(t('paste.clipboardEmpty'), { tone: 'info' });
    else readPaste({ text, choices: NO_CHOICES });
  }

  function cancelPaste() {
    reading.reset();
    setOpenPaste(null);
  }

  const questionSheet = (
    <Sheet isOpen={openPaste !== null} title={t('paste.title')} onClose={cancelPaste}>
      {openPaste && (
        <QuestionCards
          questions={openPaste.cells.questions}
          choices={openPaste.choices}
          guessedFields={fields ? [] : openPaste.cells.fields}
          onChange={(choices) => readPaste({ text: openPaste.text, choices })}
        />
      )}
    </Sheet>
  );
  return { pasteCells: () => void pasteCells(), isReading: reading.isPending, questionSheet };
}
