import { type Chapter, heading, paragraph, points, steps, words } from '../chapter';

export const handsFree: Chapter = {
  id: 'hands-free',
  title: words('With one thumb, or none', 'Mit einem Daumen oder freihändig'),
  summary: words(
    'Slide switch, voice activation, keyboard and foot pedal',
    'Schiebeschalter, Sprachaktivierung, Tastatur und Fußschalter',
  ),
  blocks: [
    heading('The slide switch', 'Der Schiebeschalter'),
    paragraph(
      'If you are used to a handheld with a slide switch, open **Settings**, then **Controls**, and turn on **Hold to talk**. Each position of the switch has its own vibration, so you need not look.',
      'Sind Sie ein Gerät mit Schiebeschalter gewohnt, öffnen Sie in den **Einstellungen** die **Bedienung** und schalten Sie **Halten und sprechen** ein. Jede Stellung des Schalters vibriert anders, Sie müssen also nicht hinsehen.',
    ),
    points(
      words(
        'Hold the red switch to record. Let go to pause.',
        'Halten Sie den roten Schalter, um aufzunehmen. Loslassen pausiert.',
      ),
      words(
        'Slide it down to rewind. Let go to listen from there.',
        'Schieben Sie ihn nach unten, um zurückzuspulen. Nach dem Loslassen hören Sie ab dieser Stelle.',
      ),
    ),
    paragraph(
      'On the same page, **Auto-backspace** makes playback begin up to five seconds earlier after each pause, so that you find your way back into the sentence.',
      'Auf derselben Seite lässt **Automatischer Rücksprung** die Wiedergabe nach jeder Pause bis zu fünf Sekunden früher beginnen. So finden Sie wieder in den Satz.',
    ),
    heading('Voice activation', 'Sprachaktivierung'),
    paragraph(
      'With **Voice activation**, you tap **Record** once and the app leaves out the long silences, for instance while you leaf through a file. It shows **Waiting for voice** in yellow, and turns red when you speak. The first syllable is kept.',
      'Mit der **Sprachaktivierung** tippen Sie einmal auf **Aufnehmen**, und die App lässt lange Pausen aus, etwa wenn Sie in der Akte blättern. Sie zeigt gelb **Wartet auf Sprache** und wird rot, sobald Sie sprechen. Die erste Silbe bleibt erhalten.',
    ),
    steps(
      words(
        'In **Settings**, open **Voice and silence** and turn it on.',
        'Öffnen Sie in den **Einstellungen** die Seite **Sprache und Stille** und schalten Sie sie ein.',
      ),
      words(
        'Tap **Measure the room** and stay silent for a few seconds. The app proposes a **Threshold**.',
        'Tippen Sie auf **Umgebung messen** und schweigen Sie einige Sekunden. Die App schlägt einen **Schwellenwert** vor.',
      ),
      words(
        'Say a few words. The bar should pass the line while you speak. If it does not, lower the threshold.',
        'Sprechen Sie ein paar Worte. Der Balken soll dabei die Linie überschreiten. Tut er das nicht, senken Sie den Schwellenwert.',
      ),
    ),
    paragraph(
      '**Pause on silence** is different: after the **Length of silence** that you set, it pauses the recording until you resume it yourself.',
      '**Pause bei Stille** wirkt anders: Nach der eingestellten **Dauer der Stille** hält die Aufnahme an, bis Sie selbst fortsetzen.',
    ),
    heading('Keyboard and foot pedal', 'Tastatur und Fußschalter'),
    paragraph(
      'In a browser, R records, the space bar plays, S stops, J and L wind, and M sets a mark. **Controls** lists all the keys. To use a foot pedal that sends keys, choose an action there and press the pedal.',
      'Im Browser nimmt R auf, die Leertaste spielt ab, S stoppt, J und L spulen, und M setzt eine Marke. Alle Tasten stehen unter **Bedienung**. Für einen Fußschalter, der Tastendrücke sendet, wählen Sie dort eine Funktion und treten das Pedal.',
    ),
  ],
};
