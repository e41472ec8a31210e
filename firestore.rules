rules_version = '2';

// Anything not matched below is closed to every client. The server bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    // Anyone can register an unverified address, so a session alone proves nothing.
    function isVerified() {
      return request.auth != null && request.auth.token.get('email_verified', false) == true;
    }

    function getMemberPath(workspaceId) {
      return /databases/$(database)/documents/members/$(workspaceId + '_' + request.auth.uid);
    }

    function getDashboardPath(dashboardId) {
      return /databases/$(database)/documents/dashboards/$(dashboardId);
    }

    function hasRole(workspaceId, roles) {
      return isVerified()
        && exists(getMemberPath(workspaceId))
        && get(getMemberPath(workspaceId)).data.role in roles;
    }

    function canView(workspaceId) {
      return hasRole(workspaceId, ['viewer', 'analyst', 'admin']);
    }

    function canBuild(workspaceId) {
      return hasRole(workspaceId, ['analyst', 'admin']);
    }

    function canAdminister(workspaceId) {
      return hasRole(workspaceId, ['admin']);
    }

    // Until a workspace's first group or row rule nothing is limited, and documents may lack `audience` and
    // `rowRules`. The server adds both when it sets this flag, after which a list has to filter by them.
    function hasAccessLimits(workspaceId) {
      return get(/databases/$(database)/documents/workspaces/$(workspaceId)).data.get('hasAccessLimits', false);
    }

    function ownsDashboard(dashboard) {
      return canBuild(dashboard.workspaceId) && dashboard.ownerId == request.auth.uid;
    }

    function isOwnerOrAdmin(data) {
      return canAdminister(data.workspaceId) || (canBuild(data.workspaceId) && data.ownerId == request.auth.uid);
    }

    function isInAudience(workspaceId, audience) {
      return audience.hasAny(['everyone'].concat(get(getMemberPath(workspaceId)).data.get('groupIds', [])));
    }

    // For one document only: in a list, a default would also stand in for a property that the query leaves open.
    function canReadDashboard(dashboard) {
      return (canView(dashboard.workspaceId)
          && dashboard.state == 'published'
          && isInAudience(dashboard.workspaceId, dashboard.get('audience', ['everyone'])))
        || isOwnerOrAdmin(dashboard);
    }

    function canListDashboards(dashboard) {
      return (canView(dashboard.workspaceId)
          && dashboard.state == 'published'
          && (!hasAccessLimits(dashboard.workspaceId) || isInAudience(dashboard.workspaceId, dashboard.audience)))
        || isOwnerOrAdmin(dashboard);
    }

    function isOwnedByMember(data) {
      return canView(data.workspaceId) && data.userId == request.auth.uid;
    }

    // A transaction reads a document before it creates it.
    function isMissing() {
      return isVerified() && resource == null;
    }

    // Numbered ids cap a count without a counter document.
    function isSlotId(id, prefix, slotPattern) {
      return id.size() > prefix.size()
        && id[0:prefix.size()] == prefix
        && id[prefix.size():id.size()].matches(slotPattern);
    }

    // The pattern counts code points, as the app's schemas do. size() counts an emoji twice.
    function isText(value, minLength, maxLength) {
      return value is string && value.matches('(?s).{' + string(minLength) + ',' + string(maxLength) + '}');
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, 0, maxLength);
    }

    function isList(value, maxLength) {
      return value is list && value.size() <= maxLength;
    }

    function isIdList(value, maxLength) {
      return isList(value, maxLength) && value.join('').matches('[A-Za-z0-9_-]*');
    }

    function hasWidgetType(widget) {
      return widget.type in ['line', 'bar', 'kpi', 'table', 'image', 'summary', 'pivot', 'combo', 'multiples',
        'heatmap', 'retention', 'scatter', 'funnel', 'waterfall', 'text'];
    }

    function getChangedKeys() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    match /workspaces/{workspaceId} {
      allow get: if canView(workspaceId);
    }

    match /members/{memberId} {
      allow read: if (isVerified() && resource.data.userId == request.auth.uid)
        || canAdminister(resource.data.workspaceId);
    }

    match /invites/{code} {
      allow read: if canAdminister(resource.data.workspaceId);
    }

    match /groups/{groupId} {
      allow read: if canBuild(resource.data.workspaceId);
    }

    // These documents describe all rows, so under row rules other analysts get their part from the server.
    match /datasets/{datasetId} {
      function isReadableDataset(dataset) {
        return (canBuild(dataset.workspaceId) && dataset.get('rowRules', null) == null) || isOwnerOrAdmin(dataset);
      }

      function canReadDataset() {
        return isVerified() && isReadableDataset(get(/databases/$(database)/documents/datasets/$(datasetId)).data);
      }

      function canListDatasets(dataset) {
        return (canBuild(dataset.workspaceId) && (!hasAccessLimits(dataset.workspaceId) || dataset.rowRules == null))
          || isOwnerOrAdmin(dataset);
      }

      allow get: if isReadableDataset(resource.data);
      allow list: if canListDatasets(resource.data);

      match /rows/{rowId} {
        allow get: if canReadDataset();
        allow list: if canReadDataset() && request.query.limit <= 50;
      }

      match /loads/{loadId} {
        allow read: if canReadDataset();
      }

      match /progress/rows {
        allow get: if canReadDataset();
      }
    }

    match /datasetVersions/{datasetId} {
      allow read: if canView(resource.data.workspaceId);
    }

    match /dashboards/{dashboardId} {
      function isValidDashboard(data) {
        return data.keys().hasOnly([
            'workspaceId', 'title', 'ownerId', 'state', 'audience', 'widgetIds', 'datasetIds', 'leadWidget',
            'leadWidgetId', 'defaultView', 'collection', 'thumbnailUrl', 'viewerFields', 'revision', 'updatedAt',
            'archivedAt'
          ])
          && isText(data.title, 1, 80)
          && data.title.trim() != ''
          && data.state in ['draft', 'published', 'archived']
          && isIdList(data.get('audience', []), 500)
          && isIdList(data.widgetIds, 20)
          && isIdList(data.get('datasetIds', []), 20)
          && (data.get('leadWidget', null) == null || hasWidgetType(data.leadWidget))
          && isOptionalText(data.get('leadWidgetId', null), 200)
          && data.get('defaultView', {}) is map
          && isOptionalText(data.get('collection', null), 40)
          && isOptionalText(data.get('thumbnailUrl', null), 500)
          && data.get('viewerFields', {}) is map
          && data.get('revision', 0) is int
          && data.updatedAt == request.time
          // The purge counts from archivedAt, so a client cannot choose it.
          && data.get('archivedAt', null) == (data.state == 'archived' ? request.time : null);
      }

      // Past the retention period the purge may already be under way.
      function isTimelyRestore() {
        return request.resource.data.state == 'draft'
          && request.time < resource.data.archivedAt + duration.value(30, 'd');
      }

      allow get: if isMissing() || canReadDashboard(resource.data);
      allow list: if canListDashboards(resource.data);
      // The server creates a dashboard, within the workspace's quota. Its owner writes it from then on.
      allow update: if ownsDashboard(resource.data)
        && !getChangedKeys().hasAny(['workspaceId', 'ownerId'])
        // A save by an app that knows no audience must not open the dashboard to everyone.
        && ('audience' in request.resource.data || !('audience' in resource.data))
        && request.resource.data.revision == resource.data.get('revision', 0) + 1
        && (resource.data.state != 'archived' || isTimelyRestore())
        && isValidDashboard(request.resource.data);

      match /images/{partId} {
        // No list: parts are uploaded before the save, and viewers must not find an unsaved image.
        allow get: if isVerified() && canReadDashboard(get(getDashboardPath(dashboardId)).data);
        // The server stores a part, within the workspace's quota.
        allow delete: if isVerified() && ownsDashboard(get(getDashboardPath(dashboardId)).data);
      }
    }

    // The server checks that a widget's dataset is in the same workspace: a batch allows too few look-ups.
    match /widgets/{widgetId} {
      // The server keeps a published dashboard's widgets by its revision, so they change only together with it.
      function canChangeWidgets(dashboardId) {
        let dashboard = getAfter(getDashboardPath(dashboardId)).data;
        return ownsDashboard(dashboard) && (dashboard.state != 'published' || dashboard.updatedAt == request.time);
      }

      function isWritableWidget(data) {
        return isVerified()
          && canChangeWidgets(data.dashboardId)
          && isSlotId(widgetId, data.dashboardId + '_', '1?[0-9]')
          && data.keys().hasOnly([
            'dashboardId', 'key', 'order', 'type', 'title', 'datasetId', 'dimension', 'measure',
            'aggregation', 'localFilters', 'imageUrl', 'options'
          ])
          && hasWidgetType(data)
          && data.order is int
          && isOptionalText(data.get('title', null), 80)
          && isList(data.get('localFilters', []), 50)
          && data.get('options', {}) is map;
      }

      allow read: if isVerified() && canReadDashboard(get(getDashboardPath(resource.data.dashboardId)).data);
      allow create: if isWritableWidget(request.resource.data);
      allow update: if isWritableWidget(request.resource.data) && !getChangedKeys().hasAny(['dashboardId']);
      allow delete: if isVerified() && canChangeWidgets(resource.data.dashboardId);
    }

    match /bookmarks/{bookmarkId} {
      function isValidBookmark(data) {
        return data.keys().hasOnly([
            'workspaceId', 'dashboardId', 'userId', 'key', 'name', 'globalFilters', 'filters', 'grains',
            'drillGrains', 'comparison', 'createdAt'
          ])
          && isSlotId(bookmarkId, data.dashboardId + '_' + request.auth.uid + '_', '[1-4]?[0-9]')
          && isText(data.key, 1, 64)
          && isText(data.name, 1, 40)
          && isList(data.get('globalFilters', []), 50)
          && isList(data.filters, 50)
          && data.get('grains', {}) is map
          && isList(data.get('drillGrains', []), 50)
          && (data.get('comparison', {}) is map || isText(data.comparison, 1, 40))
          && data.createdAt is timestamp;
      }

      function isOnReadableDashboard(data) {
        let dashboard = get(getDashboardPath(data.dashboardId)).data;
        return dashboard.workspaceId == data.workspaceId && canReadDashboard(dashboard);
      }

      allow get: if isMissing() && request.auth.uid in bookmarkId.split('_');
      allow read: if isOwnedByMember(resource.data) && isOnReadableDashboard(resource.data);
      allow delete: if isOwnedByMember(resource.data);
      allow create: if isOwnedByMember(request.resource.data)
        && isValidBookmark(request.resource.data)
        && isOnReadableDashboard(request.resource.data);
      // Only the name may change, so a second device cannot overwrite a taken slot.
      allow update: if isOwnedByMember(resource.data)
        && getChangedKeys().hasOnly(['name'])
        && isValidBookmark(request.resource.data);
    }

    // Authorised by id, because such a document does not exist until its member first sets something.
    function isOwnMemberId(memberId) {
      let memberPath = /databases/$(database)/documents/members/$(memberId);
      return isVerified() && exists(memberPath) && get(memberPath).data.userId == request.auth.uid;
    }

    function isMemberSetting(memberId, data, settingKeys) {
      return isOwnedByMember(data)
        && memberId == data.workspaceId + '_' + request.auth.uid
        && data.keys().hasOnly(['workspaceId', 'userId'].concat(settingKeys));
    }

    match /globalFilters/{memberId} {
      allow get, delete: if isOwnMemberId(memberId);
      allow create, update: if isMemberSetting(memberId, request.resource.data, ['filters'])
        && isList(request.resource.data.filters, 50);
    }

    match /portalChoices/{memberId} {
      allow get, delete: if isOwnMemberId(memberId);
      allow create, update: if isMemberSetting(memberId, request.resource.data, ['favoriteIds', 'dismissedKeys'])
        && isIdList(request.resource.data.favoriteIds, 100)
        && isIdList(request.resource.data.dismissedKeys, 300);
    }

    // The server writes these for their user, since they hold what it computed and when it works next.
    match /alerts/{alertId} {
      allow read, delete: if isOwnedByMember(resource.data);
    }

    match /mailSettings/{memberId} {
      allow get: if isOwnMemberId(memberId);
    }

    match /loadNotices/{noticeId} {
      allow read: if isOwnedByMember(resource.data) && canBuild(resource.data.workspaceId);
    }
  }
}
