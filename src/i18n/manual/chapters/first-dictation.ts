import { type Chapter, heading, paragraph, steps, tip, words } from '../chapter';

export const firstDictation: Chapter = {
  id: 'first-dictation',
  title: words('Your first dictation', 'Ihr erstes Diktat'),
  summary: words('From an empty list to the office in a minute', 'In einer Minute von der leeren Liste ins Büro'),
  blocks: [
    paragraph(
      'This app does the work of a handheld dictation device. You need no account, and nothing leaves your device unless you send it.',
      'Diese App ersetzt Ihr Diktiergerät. Sie brauchen kein Konto, und nur was Sie senden, verlässt Ihr Gerät.',
    ),
    heading('Record and send', 'Aufnehmen und senden'),
    steps(
      words('In the list, tap **New dictation**.', 'Tippen Sie in der Liste auf **Neues Diktat**.'),
      words(
        'Tap the large red key, **Record**. The first time, allow the use of the microphone.',
        'Tippen Sie auf die große rote Taste **Aufnehmen**. Erlauben Sie beim ersten Mal den Zugriff auf das Mikrofon.',
      ),
      words(
        'Speak as soon as the red bar appears. It shows only when sound really arrives.',
        'Sprechen Sie, sobald der rote Balken erscheint. Er zeigt sich erst, wenn wirklich Ton ankommt.',
      ),
      words('Tap **Stop** when you have finished.', 'Tippen Sie zum Schluss auf **Stopp**.'),
      words(
        'Tap **Send** and choose where the dictation should go.',
        'Tippen Sie auf **Senden** und wählen Sie, wohin das Diktat gehen soll.',
      ),
    ),
    tip(
      'There is nothing to save. Every word is stored while you speak, and every correction can be undone.',
      'Sie müssen nichts speichern. Jedes Wort wird schon beim Sprechen gesichert, und jede Korrektur lässt sich zurücknehmen.',
    ),
  ],
};
