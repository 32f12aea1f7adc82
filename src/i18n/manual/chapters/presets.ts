import { type Chapter, heading, paragraph, points, steps, words } from '../chapter';

export const presets: Chapter = {
  id: 'presets',
  title: words('Setting up delivery', 'Den Versand einrichten'),
  summary: words('Presets, destinations and file names', 'Versandprofile, Ziele und Dateinamen'),
  blocks: [
    steps(
      words(
        'In **Settings**, open **Delivery presets** and tap **Add a preset**.',
        'Öffnen Sie in den **Einstellungen** die **Versandprofile** und tippen Sie auf **Versandprofil anlegen**.',
      ),
      words(
        'Give it a **Name**, choose the **Destination**, and fill in what your office or transcription service gave you.',
        'Vergeben Sie einen Namen, wählen Sie das **Ziel** und tragen Sie ein, was Ihr Büro oder Schreibdienst Ihnen genannt hat.',
      ),
      words(
        'Tap **Test connection**. The app sends a tiny file and says whether it arrived, or why not.',
        'Tippen Sie auf **Verbindung testen**. Die App sendet eine winzige Datei und sagt, ob sie ankam oder woran es lag.',
      ),
      words(
        'Tap **Save**. Passwords are kept only in your device’s protected storage.',
        'Tippen Sie auf **Speichern**. Passwörter liegen nur im geschützten Speicher Ihres Geräts.',
      ),
    ),
    heading('Which destination?', 'Welches Ziel?'),
    points(
      words(
        '**SFTP** is the usual way to an office server or a transcription service. You need the server, a user name, and a password or key file.',
        '**SFTP** ist der übliche Weg zum Kanzleiserver oder Schreibdienst. Sie brauchen den Server, einen Benutzernamen und ein Passwort oder eine Schlüsseldatei.',
      ),
      words(
        '**FTP** does the same without encryption. Use it only inside your own network.',
        '**FTP** leistet dasselbe ohne Verschlüsselung. Nutzen Sie es nur im eigenen Netzwerk.',
      ),
      words(
        '**WebDAV** reaches Nextcloud and most network drives.',
        '**WebDAV** erreicht Nextcloud und die meisten Netzwerkspeicher.',
      ),
      words(
        '**Dropbox** and **OneDrive** ask you to **Sign in** on their own page. The app never sees that password.',
        'Bei **Dropbox** und **OneDrive** tippen Sie auf **Anmelden** und melden sich beim Anbieter an. Dieses Passwort sieht die App nie.',
      ),
      words(
        '**iCloud Drive** works on an iPhone or iPad, also without a network.',
        '**iCloud Drive** geht auf iPhone und iPad, auch ohne Netz.',
      ),
      words(
        '**E-mail** opens a mail with recipients, subject and file filled in, which you then send. In a browser you attach the file yourself.',
        '**E-Mail** öffnet eine Nachricht mit Empfängern, Betreff und Datei, die Sie dann absenden. Im Browser hängen Sie die Datei selbst an.',
      ),
      words(
        '**Cloud Bucket** is a small server that your office runs for this app. Whoever runs it gives you an address, a bucket and a token. Without an address the files stay on this device, in **Settings** under **Storage**.',
        '**Cloud-Bucket** ist ein kleiner Server, den Ihr Büro für diese App betreibt. Adresse, Bucket und Zugangstoken erhalten Sie von der Person, die ihn betreut. Ohne Adresse bleiben die Dateien auf diesem Gerät, in den **Einstellungen** unter **Speicher**.',
      ),
    ),
    heading('Format and file name', 'Format und Dateiname'),
    paragraph(
      '**MPEG-4 audio** is small and plays almost everywhere. Choose **WAVE** only if the transcription software asks for it.',
      '**MPEG-4-Audio** ist klein und fast überall abspielbar. Wählen Sie **WAVE** nur, wenn das Schreibprogramm es verlangt.',
    ),
    paragraph(
      'The **File name** is put together from the keys below its field, such as name, date, author or reference. “{date} {ref} {name}” gives “2027-01-06 118-26 Statement of claim”. The preview shows the result as you type.',
      'Der **Dateiname** setzt sich aus den Bausteinen unter dem Feld zusammen, etwa Name, Datum, Verfasser oder Aktenzeichen. Aus „{date} {ref} {name}“ wird „2027-01-06 118-26 Klageschrift“. Die Vorschau zeigt das Ergebnis schon beim Tippen.',
    ),
    paragraph(
      'A **Job sheet** is a small text file that travels beside the audio, with the job details and your marks.',
      'Ein **Begleitzettel** ist eine kleine Textdatei, die mit der Aufnahme gesendet wird und die Auftragsdaten und Ihre Marken enthält.',
    ),
  ],
};
