import mail from './mail.json' with { type: 'json' }
import notifications from './notifications.json' with { type: 'json' }
import pages from './pages.json' with { type: 'json' }

export const en = { mail, notifications, pages }
