import { type Chapter, heading, paragraph, points, steps, words } from '../chapter';

export const listening: Chapter = {
  id: 'listening',
  title: words('Listening and finding a place', 'Anhören und eine Stelle finden'),
  summary: words('Playing, winding, the waveform and marks', 'Abspielen, Spulen, Wellenform und Marken'),
  blocks: [
    paragraph(
      'The upright line in the middle of the waveform is the playhead. Playing and recording both begin there. At the end of a dictation, **Play** starts from the beginning.',
      'Die senkrechte Linie in der Mitte der Wellenform zeigt die aktuelle Stelle. Dort beginnen Wiedergabe und Aufnahme. Am Ende eines Diktats beginnt **Abspielen** von vorn.',
    ),
    heading('Winding', 'Spulen'),
    points(
      words(
        'Tap **Rewind** or **Fast-forward** to wind at twice the speed. Each further tap steps to four and eight times. You hear the words as they pass.',
        'Tippen Sie auf **Rücklauf** oder **Vorlauf**, um mit doppeltem Tempo zu spulen. Jedes weitere Tippen schaltet auf das Vier- und Achtfache. Sie hören dabei mit.',
      ),
      words(
        'Hold either key to jump again and again: by 5, 15 or 60 seconds, depending on that step.',
        'Halten Sie eine der beiden Tasten, um fortlaufend zu springen: je nach Stufe um 5, 15 oder 60 Sekunden.',
      ),
      words(
        'Drag the waveform with your thumb, or tap the place you want. Two fingers or the magnifying glasses zoom.',
        'Ziehen Sie die Wellenform mit dem Daumen oder tippen Sie auf die gewünschte Stelle. Mit zwei Fingern oder den Lupen vergrößern Sie.',
      ),
      words(
        '**Speed** plays from half to twice as fast, without changing your voice.',
        'Mit **Tempo** hören Sie halb bis doppelt so schnell, ohne dass sich Ihre Stimme verändert.',
      ),
    ),
    heading('Marks', 'Marken'),
    paragraph(
      'A mark points your typist, or yourself, to a place: a name to be spelled out, an enclosure, a passage to check.',
      'Eine Marke weist das Sekretariat oder Sie selbst auf eine Stelle hin: einen schwierigen Namen, eine Anlage, eine Passage zum Nachprüfen.',
    ),
    steps(
      words(
        'Tap **Mark** while you record or listen. Nothing is interrupted.',
        'Tippen Sie beim Aufnehmen oder Anhören auf **Marke**. Nichts wird unterbrochen.',
      ),
      words(
        'If you like, tap **Add a note** and type a few words.',
        'Wenn Sie möchten, tippen Sie auf **Notiz ergänzen** und schreiben ein paar Worte.',
      ),
      words(
        'The arrows beside the note jump from mark to mark.',
        'Mit den Pfeilen neben der Notiz springen Sie von Marke zu Marke.',
      ),
    ),
    paragraph(
      'Marks stay with their words through every correction. If you record over one that has a note, **Bring back** sets it again. In the file that you send, marks appear as chapters or cue points.',
      'Marken bleiben bei jeder Korrektur an ihren Worten. Überschreiben Sie eine Marke mit Notiz, setzt **Zurückholen** sie wieder. In der gesendeten Datei erscheinen Marken als Kapitel oder Sprungmarken.',
    ),
  ],
};
