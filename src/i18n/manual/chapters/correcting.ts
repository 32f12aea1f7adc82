import { type Chapter, heading, paragraph, steps, tip, words } from '../chapter';

export const correcting: Chapter = {
  id: 'correcting',
  title: words('Correcting', 'Korrigieren'),
  summary: words(
    'Inserting, overwriting, deleting and earlier versions',
    'Einfügen, Überschreiben, Löschen und frühere Versionen',
  ),
  blocks: [
    heading('Add something', 'Etwas ergänzen'),
    steps(
      words('Go to the place where the words belong.', 'Gehen Sie an die Stelle, an die der Text gehört.'),
      words('Choose **Insert**.', 'Wählen Sie **Einfügen**.'),
      words(
        'Tap **Record**, speak, and tap **Stop**. All that follows moves back to make room.',
        'Tippen Sie auf **Aufnehmen**, sprechen Sie und tippen Sie auf **Stopp**. Alles Folgende rückt nach hinten.',
      ),
      words('Tap **To end** to go on dictating.', 'Tippen Sie auf **Zum Ende**, um weiterzudiktieren.'),
    ),
    heading('Say it again', 'Etwas neu sprechen'),
    paragraph(
      'With **Overwrite**, your new words replace the old ones from the playhead on, for as long as you record, as on a tape. What comes after that stays. **Default mode** in **Settings** decides which of the two a dictation opens with.',
      'Mit **Überschreiben** ersetzen Ihre neuen Worte die alten ab der aktuellen Stelle, solange Sie aufnehmen – wie auf einem Band. Was danach kommt, bleibt erhalten. Der **Standardmodus** in den **Einstellungen** legt fest, womit ein Diktat beginnt.',
    ),
    heading('Take something out', 'Etwas herausnehmen'),
    steps(
      words(
        'Go to the start of the passage and tap **Select**.',
        'Gehen Sie zum Anfang der Passage und tippen Sie auf **Auswählen**.',
      ),
      words(
        'Drag the two handles on the waveform, or tap **Start here** and **End here** while you listen.',
        'Ziehen Sie die beiden Griffe in der Wellenform oder tippen Sie beim Anhören auf **Ab hier** und **Bis hier**.',
      ),
      words(
        '**Play** now plays only the selection. If it is right, tap **Delete selection**.',
        '**Abspielen** gibt jetzt nur die Auswahl wieder. Stimmt sie, tippen Sie auf **Auswahl löschen**.',
      ),
    ),
    heading('Take a correction back', 'Eine Korrektur zurücknehmen'),
    paragraph(
      '**Undo** takes back your corrections one by one, even days later, and **Redo** brings them back. Each key says what it would change.',
      '**Rückgängig** nimmt Ihre Korrekturen der Reihe nach zurück, auch noch Tage später. **Wiederholen** holt sie wieder hervor. Unter jeder Taste steht, was sie ändern würde.',
    ),
    paragraph(
      '**Versions** lists every state that the dictation has had. Tap one to hear it, and **Restore** to work on from there. The state that you leave stays in the list too.',
      'Unter **Versionen** steht jeder Stand, den das Diktat je hatte. Tippen Sie auf einen, um ihn anzuhören, und auf **Wiederherstellen**, um damit weiterzuarbeiten. Auch der bisherige Stand bleibt in der Liste.',
    ),
    tip(
      'Words that you overwrite or delete are never sent, but they stay on your device. **Clear history** under **Versions** removes them for good and tells you first how much room that frees.',
      'Überschriebenes und Gelöschtes wird nie mitgesendet, bleibt aber auf Ihrem Gerät. **Verlauf löschen** unter **Versionen** entfernt es endgültig und nennt vorher den frei werdenden Speicher.',
    ),
  ],
};
