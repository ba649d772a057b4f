import { Badge, Group } from '@mantine/core';
import {
  IconBarcode,
  IconBuildingFactory2,
  IconHistory,
  IconInbox,
  IconLayoutGrid,
} from '@tabler/icons-react';
import { NavLink, Outlet, ScrollRestoration } from 'react-router';

import { usePendingSubmissions } from '../data/usePendingSubmissions.js';
import { ICON_SIZE } from '../theme.js';
import { AccountMenu } from './AccountMenu.jsx';
import classes from './ConsoleLayout.module.css';
import { Logo } from './Logo.jsx';
import { ShortcutsDialog } from './ShortcutsDialog.jsx';

function SectionLink({ to, icon: Icon, children }) {
  return (
    <NavLink to={to} className={classes.link}>
      <Icon size={ICON_SIZE} aria-hidden />
      {children}
    </NavLink>
  );
}

export function ConsoleLayout({ email }) {
  const pendingCount = usePendingSubmissions().data?.totalCount;
  return (
    <>
      <header className={classes.header}>
        <Logo />
        <nav className={classes.navigation}>
          <SectionLink to="/queue" icon={IconInbox}>
            Review queue
            {pendingCount > 0 && (
              <Badge variant="filled" px={7}>
                {pendingCount}
              </Badge>
            )}
          </SectionLink>
          <SectionLink to="/catalog" icon={IconLayoutGrid}>
            Catalog
          </SectionLink>
          <SectionLink to="/makers" icon={IconBuildingFactory2}>
            Makers
          </SectionLink>
          <SectionLink to="/unmatched" icon={IconBarcode}>
            Unmatched barcodes
          </SectionLink>
          <SectionLink to="/audit" icon={IconHistory}>
            Audit log
          </SectionLink>
        </nav>
        <Group gap="xs" wrap="nowrap">
          <ShortcutsDialog />
          <AccountMenu email={email} />
        </Group>
      </header>
      <main>
        <Outlet />
      </main>
      <ScrollRestoration />
    </>
  );
}
