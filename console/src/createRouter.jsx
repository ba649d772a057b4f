import { createHashRouter, Navigate } from 'react-router';

import { CrashMessage } from './components/CrashMessage.jsx';
import { AuditPage } from './pages/Audit/AuditPage.jsx';
import { BarPage } from './pages/Catalog/BarPage.jsx';
import { CatalogPage } from './pages/Catalog/CatalogPage.jsx';
import { MakersPage } from './pages/Makers/MakersPage.jsx';
import { QueuePage } from './pages/Queue/QueuePage.jsx';
import { CuratorGate } from './pages/SignIn/CuratorGate.jsx';
import { UnmatchedPage } from './pages/Unmatched/UnmatchedPage.jsx';

/** Routes live in the URL's fragment, so relative asset paths resolve on every page. */
export function createRouter() {
  return createHashRouter([
    {
      element: <CuratorGate />,
      errorElement: <CrashMessage />,
      children: [
        { path: 'queue/:submissionId?', element: <QueuePage /> },
        { path: 'catalog', element: <CatalogPage /> },
        { path: 'catalog/:barId', element: <BarPage /> },
        { path: 'makers', element: <MakersPage /> },
        { path: 'unmatched', element: <UnmatchedPage /> },
        { path: 'audit', element: <AuditPage /> },
        { index: true, element: <Navigate to="/queue" replace /> },
        { path: '*', element: <Navigate to="/queue" replace /> },
      ],
    },
  ]);
}
