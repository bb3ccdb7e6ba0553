import { useState } from 'react';
import { Platform } from 'react-native';

import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { SheetHost } from '@/components/sheet/SheetHost';
import { Switcher } from '@/components/Switcher';
import { Touchable } from '@/components/Touchable';
import { corner, themed } from '@/theme';

import type { Emulators } from './emulators';
import { ClockPage, LoginsPage, MailPage } from './pages';

const PAGES = { Logins: LoginsPage, Mail: MailPage, Clock: ClockPage };
const OPTIONS = (Object.keys(PAGES) as (keyof typeof PAGES)[]).map((value) => ({
  value,
  label: value,
}));

/** A driven browser takes screenshots, so it gets the tab only if its address ends in `?dev`. */
const isUnwanted =
  Platform.OS === 'web' && navigator.webdriver && window.location.search !== '?dev';

/** A slim tab in the page's margin, where it covers nothing. */
export function DevPanel(emulators: Emulators) {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const [page, setPage] = useState<keyof typeof PAGES>('Logins');
  if (isUnwanted) return null;
  const Page = PAGES[page];
  return (
    <SheetHost>
      <Touchable label="Dev panel" hitSlop={12} onPress={() => setOpen(true)} style={styles.tab}>
        <Icon name="construct" size={10} colour="warning" />
      </Touchable>
      {isOpen && (
        <Sheet title="Dev panel" onClose={() => setOpen(false)}>
          <Switcher label="Page" options={OPTIONS} value={page} onChange={setPage} />
          <Page {...emulators} onDone={() => setOpen(false)} />
        </Sheet>
      )}
    </SheetHost>
  );
}

const useStyles = themed((palette) => ({
  tab: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 14,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: corner.tile,
    borderBottomLeftRadius: corner.tile,
    backgroundColor: palette.warningTint,
  },
}));
