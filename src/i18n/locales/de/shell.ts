export const shell = {
  appName: 'Tallgrass',
  renderFailure: 'Dieser Bildschirm konnte nicht angezeigt werden.',
  signIn: {
    headline: 'Sehen Sie, wie Ihr Geschäft wächst',
    message: 'Die Dashboards Ihres Unternehmens, live auf dem Smartphone.',
    button: 'Anmelden',
    hint: 'Wir senden Ihnen einen Code per E-Mail. Ganz ohne Passwort.',
    failure: 'Anmeldung nicht möglich, versuchen Sie es erneut',
  },
  menu: {
    title: 'Menü',
    open: 'Menü öffnen',
    close: 'Menü schließen',
    routes: {
      Portal: 'Portal',
      Dashboards: 'Dashboards',
      Datasets: 'Datensätze',
      Editor: 'Dashboard erstellen',
      Members: 'Mitglieder',
      WorkspaceSettings: 'Arbeitsbereich',
      WorkspacePicker: 'Arbeitsbereich wechseln',
      Settings: 'Einstellungen',
    },
  },
  offline: {
    title: 'Offline',
    banner: 'Offline – Stand der Daten: {{time}}',
    notCachedTitle: 'Offline nicht verfügbar',
    notCachedMessage:
      'Dieser Inhalt ist nicht auf Ihrem Gerät gespeichert. Er wird geladen, sobald Sie verbunden sind.',
    needsConnection: 'Nur mit Verbindung möglich',
    changesNeedConnection: 'Änderungen brauchen eine Verbindung.',
  },
  access: {
    title: 'In Ihrer Rolle nicht verfügbar',
    message: 'Wenden Sie sich bei Bedarf an einen Admin dieses Arbeitsbereichs.',
    openPortal: 'Zum Portal',
    workspaceClosed: 'Sie sind kein Mitglied dieses Arbeitsbereichs mehr',
  },
  link: {
    unavailableTitle: 'Dieser Link lässt sich nicht öffnen',
    unavailableMessage:
      'Das Dashboard ist nicht veröffentlicht oder Sie sind kein Mitglied seines Arbeitsbereichs. Fragen Sie die Person, die den Link gesendet hat.',
    openWorkspaces: 'Zu Ihren Arbeitsbereichen',
  },
  workspaces: {
    title: 'Arbeitsbereiche',
    signedInAs: 'Angemeldet als {{email}}',
    emptyTitle: 'Arbeitsbereich erstellen oder beitreten',
    emptyMessage:
      'Ein Arbeitsbereich enthält die Daten und Dashboards Ihres Teams. Zum Beitreten brauchen Sie einen Einladungscode vom Admin.',
    current: 'Aktuell',
    nameUnavailable: 'Name nicht verfügbar',
    create: 'Arbeitsbereich erstellen',
    join: 'Mit Code beitreten',
    submit: 'Erstellen',
    name: 'Name des Arbeitsbereichs',
    nameHint: 'Sie werden dort Admin.',
    nameInvalid: 'Verwenden Sie {{min}} bis {{max}} Zeichen',
    timeZone: 'Zeitzone',
    timeZoneHint: 'Von diesem Gerät übernommen. Sie können sie ändern, bis die ersten Zeilen geladen sind.',
  },
};
