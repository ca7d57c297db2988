import { baseApi as api } from "../baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOwnAccount: build.query<GetOwnAccountApiResponse, GetOwnAccountApiArg>({
      query: () => ({ url: `/me/account` }),
    }),
    updateOwnAccount: build.mutation<
      UpdateOwnAccountApiResponse,
      UpdateOwnAccountApiArg
    >({
      query: (queryArg) => ({
        url: `/me/account`,
        method: "PATCH",
        body: queryArg.profileChanges,
      }),
    }),
    listAccounts: build.query<ListAccountsApiResponse, ListAccountsApiArg>({
      query: () => ({ url: `/accounts` }),
    }),
    inviteUser: build.mutation<InviteUserApiResponse, InviteUserApiArg>({
      query: (queryArg) => ({
        url: `/accounts`,
        method: "POST",
        body: queryArg.invitation,
      }),
    }),
    getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
      query: (queryArg) => ({
        url: `/accounts/${encodeURIComponent(String(queryArg.userId))}`,
      }),
    }),
    updateAccount: build.mutation<
      UpdateAccountApiResponse,
      UpdateAccountApiArg
    >({
      query: (queryArg) => ({
        url: `/accounts/${encodeURIComponent(String(queryArg.userId))}`,
        method: "PATCH",
        body: queryArg.accountChanges,
      }),
    }),
    issueAccountCode: build.mutation<
      IssueAccountCodeApiResponse,
      IssueAccountCodeApiArg
    >({
      query: (queryArg) => ({
        url: `/accounts/${encodeURIComponent(String(queryArg.userId))}/code`,
        method: "POST",
      }),
    }),
    activateUser: build.mutation<ActivateUserApiResponse, ActivateUserApiArg>({
      query: (queryArg) => ({
        url: `/accounts/${encodeURIComponent(String(queryArg.userId))}/activate`,
        method: "POST",
      }),
    }),
    exportAuditFile: build.mutation<
      ExportAuditFileApiResponse,
      ExportAuditFileApiArg
    >({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/audit-file`,
        method: "POST",
      }),
    }),
    exportReceipt: build.mutation<
      ExportReceiptApiResponse,
      ExportReceiptApiArg
    >({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/receipt`,
        method: "POST",
      }),
    }),
    exportVehicleRegister: build.mutation<
      ExportVehicleRegisterApiResponse,
      ExportVehicleRegisterApiArg
    >({
      query: (queryArg) => ({
        url: `/vehicle-register`,
        method: "POST",
        body: queryArg.registerQuery,
      }),
    }),
    logIn: build.mutation<LogInApiResponse, LogInApiArg>({
      query: (queryArg) => ({
        url: `/auth/login`,
        method: "POST",
        body: queryArg.credentials,
      }),
    }),
    refreshTokens: build.mutation<
      RefreshTokensApiResponse,
      RefreshTokensApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/refresh`,
        method: "POST",
        body: queryArg.refreshTokenRequest,
      }),
    }),
    logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
      query: (queryArg) => ({
        url: `/auth/logout`,
        method: "POST",
        body: queryArg.refreshTokenRequest,
      }),
    }),
    changePassword: build.mutation<
      ChangePasswordApiResponse,
      ChangePasswordApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/change-password`,
        method: "POST",
        body: queryArg.passwordChange,
      }),
    }),
    requestPasswordReset: build.mutation<
      RequestPasswordResetApiResponse,
      RequestPasswordResetApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/forgot-password`,
        method: "POST",
        body: queryArg.passwordResetRequest,
      }),
    }),
    redeemCode: build.mutation<RedeemCodeApiResponse, RedeemCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/redeem-code`,
        method: "POST",
        body: queryArg.codeRedemption,
      }),
    }),
    listMatchingLeadIds: build.query<
      ListMatchingLeadIdsApiResponse,
      ListMatchingLeadIdsApiArg
    >({
      query: (queryArg) => ({
        url: `/leads/bulk/ids`,
        params: {
          search: queryArg.search,
          status: queryArg.status,
          source: queryArg.source,
          ownerId: queryArg.ownerId,
          noContactDays: queryArg.noContactDays,
        },
      }),
    }),
    assignLeads: build.mutation<AssignLeadsApiResponse, AssignLeadsApiArg>({
      query: (queryArg) => ({
        url: `/leads/bulk/assign`,
        method: "POST",
        body: queryArg.bulkAssignment,
      }),
    }),
    markLeadsLost: build.mutation<
      MarkLeadsLostApiResponse,
      MarkLeadsLostApiArg
    >({
      query: (queryArg) => ({
        url: `/leads/bulk/mark-lost`,
        method: "POST",
        body: queryArg.bulkLoss,
      }),
    }),
    exportLeads: build.mutation<ExportLeadsApiResponse, ExportLeadsApiArg>({
      query: (queryArg) => ({
        url: `/leads/bulk/export`,
        method: "POST",
        body: queryArg.leadSelection,
      }),
    }),
    getLeadPapers: build.query<GetLeadPapersApiResponse, GetLeadPapersApiArg>({
      query: (queryArg) => ({
        url: `/leads/${encodeURIComponent(String(queryArg.leadId))}/papers`,
      }),
    }),
    updateLeadPapers: build.mutation<
      UpdateLeadPapersApiResponse,
      UpdateLeadPapersApiArg
    >({
      query: (queryArg) => ({
        url: `/leads/${encodeURIComponent(String(queryArg.leadId))}/papers`,
        method: "PATCH",
        body: queryArg.papersChanges,
      }),
    }),
    updateCertificate: build.mutation<
      UpdateCertificateApiResponse,
      UpdateCertificateApiArg
    >({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/certificates/${encodeURIComponent(String(queryArg.certificateKind))}`,
        method: "PATCH",
        body: queryArg.certificateChanges,
      }),
    }),
    exportCertificateCopy: build.mutation<
      ExportCertificateCopyApiResponse,
      ExportCertificateCopyApiArg
    >({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/certificates/${encodeURIComponent(String(queryArg.certificateKind))}/export`,
        method: "POST",
      }),
    }),
    listIncompleteVehicles: build.query<
      ListIncompleteVehiclesApiResponse,
      ListIncompleteVehiclesApiArg
    >({
      query: (queryArg) => ({
        url: `/missing-records`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          startDate: queryArg.startDate,
          endDate: queryArg.endDate,
          group: queryArg.group,
        },
      }),
    }),
    countIncompleteVehicles: build.query<
      CountIncompleteVehiclesApiResponse,
      CountIncompleteVehiclesApiArg
    >({
      query: (queryArg) => ({
        url: `/missing-records/counts`,
        params: {
          startDate: queryArg.startDate,
          endDate: queryArg.endDate,
        },
      }),
    }),
    fillMissingRecord: build.mutation<
      FillMissingRecordApiResponse,
      FillMissingRecordApiArg
    >({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/missing-records/${encodeURIComponent(String(queryArg.missingRecord))}`,
        method: "POST",
        body: queryArg.recordCompletion,
      }),
    }),
    setWaiver: build.mutation<SetWaiverApiResponse, SetWaiverApiArg>({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/missing-records/${encodeURIComponent(String(queryArg.missingRecord))}/waiver`,
        method: "PUT",
        body: queryArg.waiverDecision,
      }),
    }),
    listCustomers: build.query<ListCustomersApiResponse, ListCustomersApiArg>({
      query: (queryArg) => ({
        url: `/customers`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getCustomer: build.query<GetCustomerApiResponse, GetCustomerApiArg>({
      query: (queryArg) => ({
        url: `/customers/${encodeURIComponent(String(queryArg.customerId))}`,
      }),
    }),
    updateCustomer: build.mutation<
      UpdateCustomerApiResponse,
      UpdateCustomerApiArg
    >({
      query: (queryArg) => ({
        url: `/customers/${encodeURIComponent(String(queryArg.customerId))}`,
        method: "PATCH",
        body: queryArg.customerChanges,
      }),
    }),
    listDepartments: build.query<
      ListDepartmentsApiResponse,
      ListDepartmentsApiArg
    >({
      query: () => ({ url: `/departments` }),
    }),
    createDepartment: build.mutation<
      CreateDepartmentApiResponse,
      CreateDepartmentApiArg
    >({
      query: (queryArg) => ({
        url: `/departments`,
        method: "POST",
        body: queryArg.departmentFields,
      }),
    }),
    updateDepartment: build.mutation<
      UpdateDepartmentApiResponse,
      UpdateDepartmentApiArg
    >({
      query: (queryArg) => ({
        url: `/departments/${encodeURIComponent(String(queryArg.departmentId))}`,
        method: "PUT",
        body: queryArg.departmentFields,
      }),
    }),
    deleteDepartment: build.mutation<
      DeleteDepartmentApiResponse,
      DeleteDepartmentApiArg
    >({
      query: (queryArg) => ({
        url: `/departments/${encodeURIComponent(String(queryArg.departmentId))}`,
        method: "DELETE",
      }),
    }),
    eraseCustomer: build.mutation<
      EraseCustomerApiResponse,
      EraseCustomerApiArg
    >({
      query: (queryArg) => ({
        url: `/customers/${encodeURIComponent(String(queryArg.customerId))}/erase`,
        method: "POST",
      }),
    }),
    getLeadErasure: build.query<
      GetLeadErasureApiResponse,
      GetLeadErasureApiArg
    >({
      query: (queryArg) => ({
        url: `/leads/${encodeURIComponent(String(queryArg.leadId))}/erasure`,
      }),
    }),
    listRecentErasures: build.query<
      ListRecentErasuresApiResponse,
      ListRecentErasuresApiArg
    >({
      query: () => ({ url: `/erasures` }),
    }),
    listFollowUpRules: build.query<
      ListFollowUpRulesApiResponse,
      ListFollowUpRulesApiArg
    >({
      query: () => ({ url: `/follow-up-rules` }),
    }),
    saveFollowUpRule: build.mutation<
      SaveFollowUpRuleApiResponse,
      SaveFollowUpRuleApiArg
    >({
      query: (queryArg) => ({
        url: `/follow-up-rules`,
        method: "PUT",
        body: queryArg.followUpRuleFields,
      }),
    }),
    checkHealth: build.query<CheckHealthApiResponse, CheckHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    getHome: build.query<GetHomeApiResponse, GetHomeApiArg>({
      query: () => ({ url: `/home` }),
    }),
    listAssignedPickups: build.query<
      ListAssignedPickupsApiResponse,
      ListAssignedPickupsApiArg
    >({
      query: (queryArg) => ({
        url: `/home/pickups`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listDueFollowUps: build.query<
      ListDueFollowUpsApiResponse,
      ListDueFollowUpsApiArg
    >({
      query: (queryArg) => ({
        url: `/home/follow-ups`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listQueuedVehicles: build.query<
      ListQueuedVehiclesApiResponse,
      ListQueuedVehiclesApiArg
    >({
      query: (queryArg) => ({
        url: `/home/vehicles`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listTeamTasks: build.query<ListTeamTasksApiResponse, ListTeamTasksApiArg>({
      query: (queryArg) => ({
        url: `/home/team-tasks`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listUnreadMentions: build.query<
      ListUnreadMentionsApiResponse,
      ListUnreadMentionsApiArg
    >({
      query: (queryArg) => ({
        url: `/home/mentions`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    previewLeadImport: build.mutation<
      PreviewLeadImportApiResponse,
      PreviewLeadImportApiArg
    >({
      query: (queryArg) => ({
        url: `/lead-imports/preview`,
        method: "POST",
        body: queryArg.previewForm,
      }),
    }),
    importLeads: build.mutation<ImportLeadsApiResponse, ImportLeadsApiArg>({
      query: (queryArg) => ({
        url: `/lead-imports`,
        method: "POST",
        body: queryArg.importForm,
      }),
    }),
    listLeads: build.query<ListLeadsApiResponse, ListLeadsApiArg>({
      query: (queryArg) => ({
        url: `/leads`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          search: queryArg.search,
          status: queryArg.status,
          source: queryArg.source,
          ownerId: queryArg.ownerId,
          noContactDays: queryArg.noContactDays,
          sort: queryArg.sort,
        },
      }),
    }),
    createLead: build.mutation<CreateLeadApiResponse, CreateLeadApiArg>({
      query: (queryArg) => ({
        url: `/leads`,
        method: "POST",
        body: queryArg.leadCreate,
      }),
    }),
    findDuplicateLeads: build.query<
      FindDuplicateLeadsApiResponse,
      FindDuplicateLeadsApiArg
    >({
      query: (queryArg) => ({
        url: `/leads/duplicates`,
        params: {
          phone: queryArg.phone,
          registrationNumber: queryArg.registrationNumber,
          excludeLeadId: queryArg.excludeLeadId,
        },
      }),
    }),
    findKnownCustomer: build.query<
      FindKnownCustomerApiResponse,
      FindKnownCustomerApiArg
    >({
      query: (queryArg) => ({
        url: `/leads/known-customer`,
        params: {
          phone: queryArg.phone,
        },
      }),
    }),
    getLead: build.query<GetLeadApiResponse, GetLeadApiArg>({
      query: (queryArg) => ({
        url: `/leads/${encodeURIComponent(String(queryArg.leadId))}`,
      }),
    }),
    deleteLead: build.mutation<DeleteLeadApiResponse, DeleteLeadApiArg>({
      query: (queryArg) => ({
        url: `/leads/${encodeURIComponent(String(queryArg.leadId))}`,
        method: "DELETE",
      }),
    }),
    updateLead: build.mutation<UpdateLeadApiResponse, UpdateLeadApiArg>({
      query: (queryArg) => ({
        url: `/leads/${encodeURIComponent(String(queryArg.leadId))}`,
        method: "PATCH",
        body: queryArg.leadChanges,
      }),
    }),
    changeLeadStatus: build.mutation<
      ChangeLeadStatusApiResponse,
      ChangeLeadStatusApiArg
    >({
      query: (queryArg) => ({
        url: `/leads/${encodeURIComponent(String(queryArg.leadId))}/status`,
        method: "POST",
        body: queryArg.leadStatusUpdate,
      }),
    }),
    changeLeadOwner: build.mutation<
      ChangeLeadOwnerApiResponse,
      ChangeLeadOwnerApiArg
    >({
      query: (queryArg) => ({
        url: `/leads/${encodeURIComponent(String(queryArg.leadId))}/owner`,
        method: "PUT",
        body: queryArg.leadOwnerUpdate,
      }),
    }),
    logInteraction: build.mutation<
      LogInteractionApiResponse,
      LogInteractionApiArg
    >({
      query: (queryArg) => ({
        url: `/leads/${encodeURIComponent(String(queryArg.leadId))}/interactions`,
        method: "POST",
        body: queryArg.interactionCreate,
      }),
    }),
    getInteraction: build.query<
      GetInteractionApiResponse,
      GetInteractionApiArg
    >({
      query: (queryArg) => ({
        url: `/interactions/${encodeURIComponent(String(queryArg.interactionId))}`,
      }),
    }),
    updateInteraction: build.mutation<
      UpdateInteractionApiResponse,
      UpdateInteractionApiArg
    >({
      query: (queryArg) => ({
        url: `/interactions/${encodeURIComponent(String(queryArg.interactionId))}`,
        method: "PATCH",
        body: queryArg.interactionChanges,
      }),
    }),
    deleteInteraction: build.mutation<
      DeleteInteractionApiResponse,
      DeleteInteractionApiArg
    >({
      query: (queryArg) => ({
        url: `/interactions/${encodeURIComponent(String(queryArg.interactionId))}`,
        method: "DELETE",
      }),
    }),
    searchLocalities: build.query<
      SearchLocalitiesApiResponse,
      SearchLocalitiesApiArg
    >({
      query: (queryArg) => ({
        url: `/localities`,
        params: {
          search: queryArg.search,
        },
      }),
    }),
    getMaterialSummary: build.query<
      GetMaterialSummaryApiResponse,
      GetMaterialSummaryApiArg
    >({
      query: (queryArg) => ({
        url: `/materials/summary`,
        params: {
          startDate: queryArg.startDate,
          endDate: queryArg.endDate,
        },
      }),
    }),
    exportMassFlow: build.mutation<
      ExportMassFlowApiResponse,
      ExportMassFlowApiArg
    >({
      query: (queryArg) => ({
        url: `/materials/export`,
        method: "POST",
        body: queryArg.requestedRange,
      }),
    }),
    listRecyclers: build.query<ListRecyclersApiResponse, ListRecyclersApiArg>({
      query: () => ({ url: `/materials/recyclers` }),
    }),
    listMaterialEntries: build.query<
      ListMaterialEntriesApiResponse,
      ListMaterialEntriesApiArg
    >({
      query: (queryArg) => ({
        url: `/materials/entries`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          startDate: queryArg.startDate,
          endDate: queryArg.endDate,
          kind: queryArg.kind,
          material: queryArg.material,
          vehicleId: queryArg.vehicleId,
        },
      }),
    }),
    createMaterialEntry: build.mutation<
      CreateMaterialEntryApiResponse,
      CreateMaterialEntryApiArg
    >({
      query: (queryArg) => ({
        url: `/materials/entries`,
        method: "POST",
        body: queryArg.materialEntryCreate,
      }),
    }),
    voidMaterialEntry: build.mutation<
      VoidMaterialEntryApiResponse,
      VoidMaterialEntryApiArg
    >({
      query: (queryArg) => ({
        url: `/materials/entries/${encodeURIComponent(String(queryArg.entryId))}/void`,
        method: "POST",
        body: queryArg.materialEntryVoid,
      }),
    }),
    uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
      query: (queryArg) => ({
        url: `/media`,
        method: "POST",
        body: queryArg.mediaForm,
      }),
    }),
    downloadMedia: build.query<DownloadMediaApiResponse, DownloadMediaApiArg>({
      query: (queryArg) => ({
        url: `/media/${encodeURIComponent(String(queryArg.mediaId))}`,
      }),
    }),
    downloadThumbnail: build.query<
      DownloadThumbnailApiResponse,
      DownloadThumbnailApiArg
    >({
      query: (queryArg) => ({
        url: `/media/${encodeURIComponent(String(queryArg.mediaId))}/thumbnail`,
      }),
    }),
    downloadCover: build.query<DownloadCoverApiResponse, DownloadCoverApiArg>({
      query: (queryArg) => ({
        url: `/media/${encodeURIComponent(String(queryArg.mediaId))}/cover`,
      }),
    }),
    listNotifications: build.query<
      ListNotificationsApiResponse,
      ListNotificationsApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getUnreadSummary: build.query<
      GetUnreadSummaryApiResponse,
      GetUnreadSummaryApiArg
    >({
      query: () => ({ url: `/notifications/unread` }),
    }),
    markNotificationsRead: build.mutation<
      MarkNotificationsReadApiResponse,
      MarkNotificationsReadApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications/read`,
        method: "POST",
        body: queryArg.readSelection,
      }),
    }),
    listNotificationSettings: build.query<
      ListNotificationSettingsApiResponse,
      ListNotificationSettingsApiArg
    >({
      query: () => ({ url: `/notification-settings` }),
    }),
    updateNotificationSetting: build.mutation<
      UpdateNotificationSettingApiResponse,
      UpdateNotificationSettingApiArg
    >({
      query: (queryArg) => ({
        url: `/notification-settings/${encodeURIComponent(String(queryArg.kind))}`,
        method: "PUT",
        body: queryArg.notificationSettingUpdate,
      }),
    }),
    registerPushToken: build.mutation<
      RegisterPushTokenApiResponse,
      RegisterPushTokenApiArg
    >({
      query: (queryArg) => ({
        url: `/pushes/token`,
        method: "PUT",
        body: queryArg.pushRegistration,
      }),
    }),
    listPendingPushes: build.query<
      ListPendingPushesApiResponse,
      ListPendingPushesApiArg
    >({
      query: () => ({ url: `/pushes/pending` }),
    }),
    acknowledgePushes: build.mutation<
      AcknowledgePushesApiResponse,
      AcknowledgePushesApiArg
    >({
      query: (queryArg) => ({
        url: `/pushes/acknowledge`,
        method: "POST",
        body: queryArg.pushAcknowledgement,
      }),
    }),
    listReminders: build.query<ListRemindersApiResponse, ListRemindersApiArg>({
      query: () => ({ url: `/reminders` }),
    }),
    loadOfflineWork: build.mutation<
      LoadOfflineWorkApiResponse,
      LoadOfflineWorkApiArg
    >({
      query: (queryArg) => ({
        url: `/offline/work`,
        method: "POST",
        body: queryArg.offlineWorkQuery,
      }),
    }),
    getOfflineReference: build.query<
      GetOfflineReferenceApiResponse,
      GetOfflineReferenceApiArg
    >({
      query: (queryArg) => ({
        url: `/offline/reference`,
        params: {
          digests: queryArg.digests,
        },
      }),
    }),
    checkReadiness: build.query<
      CheckReadinessApiResponse,
      CheckReadinessApiArg
    >({
      query: () => ({ url: `/ready` }),
    }),
    getServerStatus: build.query<
      GetServerStatusApiResponse,
      GetServerStatusApiArg
    >({
      query: () => ({ url: `/server-status` }),
    }),
    holdVehicle: build.mutation<HoldVehicleApiResponse, HoldVehicleApiArg>({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/hold`,
        method: "POST",
        body: queryArg.holdCreate,
      }),
    }),
    releaseHold: build.mutation<ReleaseHoldApiResponse, ReleaseHoldApiArg>({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/release`,
        method: "POST",
        body: queryArg.holdRelease,
      }),
    }),
    cancelOrder: build.mutation<CancelOrderApiResponse, CancelOrderApiArg>({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/cancel`,
        method: "POST",
        body: queryArg.orderCancellation,
      }),
    }),
    recordDepositCertificate: build.mutation<
      RecordDepositCertificateApiResponse,
      RecordDepositCertificateApiArg
    >({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/deposit-certificate`,
        method: "PUT",
        body: queryArg.depositCertificateUpdate,
      }),
    }),
    arrangeDropOff: build.mutation<
      ArrangeDropOffApiResponse,
      ArrangeDropOffApiArg
    >({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/drop-off`,
        method: "POST",
        body: queryArg.dropOffCreate,
      }),
    }),
    setYardPosition: build.mutation<
      SetYardPositionApiResponse,
      SetYardPositionApiArg
    >({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/yard-position`,
        method: "PUT",
        body: queryArg.yardPositionUpdate,
      }),
    }),
    setAgreedPrice: build.mutation<
      SetAgreedPriceApiResponse,
      SetAgreedPriceApiArg
    >({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/price`,
        method: "PUT",
        body: queryArg.priceUpdate,
      }),
    }),
    getVehiclePayments: build.query<
      GetVehiclePaymentsApiResponse,
      GetVehiclePaymentsApiArg
    >({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/payments`,
      }),
    }),
    recordPayment: build.mutation<
      RecordPaymentApiResponse,
      RecordPaymentApiArg
    >({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/payments`,
        method: "POST",
        body: queryArg.paymentCreate,
      }),
    }),
    voidPayment: build.mutation<VoidPaymentApiResponse, VoidPaymentApiArg>({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/payments/${encodeURIComponent(String(queryArg.paymentId))}/void`,
        method: "POST",
        body: queryArg.paymentVoid,
      }),
    }),
    getPickupBoard: build.query<
      GetPickupBoardApiResponse,
      GetPickupBoardApiArg
    >({
      query: (queryArg) => ({
        url: `/pickup-board`,
        params: {
          date: queryArg.date,
        },
      }),
    }),
    suggestLocality: build.query<
      SuggestLocalityApiResponse,
      SuggestLocalityApiArg
    >({
      query: (queryArg) => ({
        url: `/pickups/suggested-locality`,
        params: {
          vehicleId: queryArg.vehicleId,
        },
      }),
    }),
    listAgentAvailability: build.query<
      ListAgentAvailabilityApiResponse,
      ListAgentAvailabilityApiArg
    >({
      query: (queryArg) => ({
        url: `/pickups/agents`,
        params: {
          date: queryArg.date,
          slot: queryArg.slot,
        },
      }),
    }),
    bookPickup: build.mutation<BookPickupApiResponse, BookPickupApiArg>({
      query: (queryArg) => ({
        url: `/pickups`,
        method: "POST",
        body: queryArg.pickupCreate,
      }),
    }),
    getPickup: build.query<GetPickupApiResponse, GetPickupApiArg>({
      query: (queryArg) => ({
        url: `/pickups/${encodeURIComponent(String(queryArg.pickupId))}`,
      }),
    }),
    updatePickup: build.mutation<UpdatePickupApiResponse, UpdatePickupApiArg>({
      query: (queryArg) => ({
        url: `/pickups/${encodeURIComponent(String(queryArg.pickupId))}`,
        method: "PATCH",
        body: queryArg.pickupChanges,
      }),
    }),
    startPickup: build.mutation<StartPickupApiResponse, StartPickupApiArg>({
      query: (queryArg) => ({
        url: `/pickups/${encodeURIComponent(String(queryArg.pickupId))}/start`,
        method: "POST",
        body: queryArg.pickupStart,
      }),
    }),
    failPickup: build.mutation<FailPickupApiResponse, FailPickupApiArg>({
      query: (queryArg) => ({
        url: `/pickups/${encodeURIComponent(String(queryArg.pickupId))}/failure`,
        method: "POST",
        body: queryArg.pickupFailure,
      }),
    }),
    listRates: build.query<ListRatesApiResponse, ListRatesApiArg>({
      query: () => ({ url: `/rates` }),
    }),
    saveRate: build.mutation<SaveRateApiResponse, SaveRateApiArg>({
      query: (queryArg) => ({
        url: `/rates/${encodeURIComponent(String(queryArg.vehicleCategory))}`,
        method: "PUT",
        body: queryArg.rateUpdate,
      }),
    }),
    listVehicleModels: build.query<
      ListVehicleModelsApiResponse,
      ListVehicleModelsApiArg
    >({
      query: () => ({ url: `/vehicle-models` }),
    }),
    getDashboard: build.query<GetDashboardApiResponse, GetDashboardApiArg>({
      query: (queryArg) => ({
        url: `/dashboard`,
        params: {
          startDate: queryArg.startDate,
          endDate: queryArg.endDate,
        },
      }),
    }),
    listStaffPerformance: build.query<
      ListStaffPerformanceApiResponse,
      ListStaffPerformanceApiArg
    >({
      query: (queryArg) => ({
        url: `/staff-performance`,
        params: {
          startDate: queryArg.startDate,
          endDate: queryArg.endDate,
          departmentId: queryArg.departmentId,
        },
      }),
    }),
    listFigureRecords: build.query<
      ListFigureRecordsApiResponse,
      ListFigureRecordsApiArg
    >({
      query: (queryArg) => ({
        url: `/reports/records`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          startDate: queryArg.startDate,
          endDate: queryArg.endDate,
          figure: queryArg.figure,
          userId: queryArg.userId,
        },
      }),
    }),
    getReportOptions: build.query<
      GetReportOptionsApiResponse,
      GetReportOptionsApiArg
    >({
      query: () => ({ url: `/reports/options` }),
    }),
    runReport: build.mutation<RunReportApiResponse, RunReportApiArg>({
      query: (queryArg) => ({
        url: `/reports/run`,
        method: "POST",
        body: queryArg.reportDefinition,
      }),
    }),
    exportReport: build.mutation<ExportReportApiResponse, ExportReportApiArg>({
      query: (queryArg) => ({
        url: `/reports/export`,
        method: "POST",
        body: queryArg.namedReport,
      }),
    }),
    listSavedReports: build.query<
      ListSavedReportsApiResponse,
      ListSavedReportsApiArg
    >({
      query: (queryArg) => ({
        url: `/saved-reports`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createSavedReport: build.mutation<
      CreateSavedReportApiResponse,
      CreateSavedReportApiArg
    >({
      query: (queryArg) => ({
        url: `/saved-reports`,
        method: "POST",
        body: queryArg.savedReportCreate,
      }),
    }),
    getSavedReport: build.query<
      GetSavedReportApiResponse,
      GetSavedReportApiArg
    >({
      query: (queryArg) => ({
        url: `/saved-reports/${encodeURIComponent(String(queryArg.reportId))}`,
      }),
    }),
    updateSavedReport: build.mutation<
      UpdateSavedReportApiResponse,
      UpdateSavedReportApiArg
    >({
      query: (queryArg) => ({
        url: `/saved-reports/${encodeURIComponent(String(queryArg.reportId))}`,
        method: "PUT",
        body: queryArg.namedReport,
      }),
    }),
    deleteSavedReport: build.mutation<
      DeleteSavedReportApiResponse,
      DeleteSavedReportApiArg
    >({
      query: (queryArg) => ({
        url: `/saved-reports/${encodeURIComponent(String(queryArg.reportId))}`,
        method: "DELETE",
      }),
    }),
    searchRecords: build.query<SearchRecordsApiResponse, SearchRecordsApiArg>({
      query: (queryArg) => ({
        url: `/search`,
        params: {
          search: queryArg.search,
        },
      }),
    }),
    listTasks: build.query<ListTasksApiResponse, ListTasksApiArg>({
      query: (queryArg) => ({
        url: `/tasks`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          view: queryArg.view,
          status: queryArg.status,
          assigneeId: queryArg.assigneeId,
          overdue: queryArg.overdue,
        },
      }),
    }),
    createTask: build.mutation<CreateTaskApiResponse, CreateTaskApiArg>({
      query: (queryArg) => ({
        url: `/tasks`,
        method: "POST",
        body: queryArg.taskCreate,
      }),
    }),
    getTask: build.query<GetTaskApiResponse, GetTaskApiArg>({
      query: (queryArg) => ({
        url: `/tasks/${encodeURIComponent(String(queryArg.taskId))}`,
      }),
    }),
    updateTask: build.mutation<UpdateTaskApiResponse, UpdateTaskApiArg>({
      query: (queryArg) => ({
        url: `/tasks/${encodeURIComponent(String(queryArg.taskId))}`,
        method: "PATCH",
        body: queryArg.taskChanges,
      }),
    }),
    cancelTask: build.mutation<CancelTaskApiResponse, CancelTaskApiArg>({
      query: (queryArg) => ({
        url: `/tasks/${encodeURIComponent(String(queryArg.taskId))}/cancel`,
        method: "POST",
      }),
    }),
    reopenTask: build.mutation<ReopenTaskApiResponse, ReopenTaskApiArg>({
      query: (queryArg) => ({
        url: `/tasks/${encodeURIComponent(String(queryArg.taskId))}/reopen`,
        method: "POST",
        body: queryArg.taskReopening,
      }),
    }),
    startTask: build.mutation<StartTaskApiResponse, StartTaskApiArg>({
      query: (queryArg) => ({
        url: `/tasks/${encodeURIComponent(String(queryArg.taskId))}/start`,
        method: "POST",
        body: queryArg.taskTransition,
      }),
    }),
    completeTask: build.mutation<CompleteTaskApiResponse, CompleteTaskApiArg>({
      query: (queryArg) => ({
        url: `/tasks/${encodeURIComponent(String(queryArg.taskId))}/done`,
        method: "POST",
        body: queryArg.taskTransition,
      }),
    }),
    addComment: build.mutation<AddCommentApiResponse, AddCommentApiArg>({
      query: (queryArg) => ({
        url: `/tasks/${encodeURIComponent(String(queryArg.taskId))}/comments`,
        method: "POST",
        body: queryArg.commentCreate,
      }),
    }),
    updateComment: build.mutation<
      UpdateCommentApiResponse,
      UpdateCommentApiArg
    >({
      query: (queryArg) => ({
        url: `/comments/${encodeURIComponent(String(queryArg.commentId))}`,
        method: "PUT",
        body: queryArg.commentFields,
      }),
    }),
    deleteComment: build.mutation<
      DeleteCommentApiResponse,
      DeleteCommentApiArg
    >({
      query: (queryArg) => ({
        url: `/comments/${encodeURIComponent(String(queryArg.commentId))}`,
        method: "DELETE",
      }),
    }),
    markMentionsRead: build.mutation<
      MarkMentionsReadApiResponse,
      MarkMentionsReadApiArg
    >({
      query: (queryArg) => ({
        url: `/mentions/read`,
        method: "POST",
        body: queryArg.mentionsRead,
      }),
    }),
    getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
      query: () => ({ url: `/me` }),
    }),
    listUsers: build.query<ListUsersApiResponse, ListUsersApiArg>({
      query: () => ({ url: `/users` }),
    }),
    getStageCatalog: build.query<
      GetStageCatalogApiResponse,
      GetStageCatalogApiArg
    >({
      query: () => ({ url: `/stages` }),
    }),
    listVehicles: build.query<ListVehiclesApiResponse, ListVehiclesApiArg>({
      query: (queryArg) => ({
        url: `/vehicles`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          search: queryArg.search,
          stage: queryArg.stage,
          overdue: queryArg.overdue,
          inProcess: queryArg.inProcess,
          unpaid: queryArg.unpaid,
          held: queryArg.held,
          cancelled: queryArg.cancelled,
        },
      }),
    }),
    countVehicles: build.query<CountVehiclesApiResponse, CountVehiclesApiArg>({
      query: (queryArg) => ({
        url: `/vehicles/counts`,
        params: {
          search: queryArg.search,
        },
      }),
    }),
    getVehicle: build.query<GetVehicleApiResponse, GetVehicleApiArg>({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}`,
      }),
    }),
    advanceStage: build.mutation<AdvanceStageApiResponse, AdvanceStageApiArg>({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/stage`,
        method: "POST",
        body: queryArg.stageMove,
      }),
    }),
    rollBackStage: build.mutation<
      RollBackStageApiResponse,
      RollBackStageApiArg
    >({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/rollback`,
        method: "POST",
        body: queryArg.stageRollback,
      }),
    }),
    correctStage: build.mutation<CorrectStageApiResponse, CorrectStageApiArg>({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/corrections`,
        method: "POST",
        body: queryArg.stageCorrection,
      }),
    }),
    addEvidence: build.mutation<AddEvidenceApiResponse, AddEvidenceApiArg>({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/evidence`,
        method: "POST",
        body: queryArg.evidenceAdditionCreate,
      }),
    }),
    strikeEvidence: build.mutation<
      StrikeEvidenceApiResponse,
      StrikeEvidenceApiArg
    >({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/evidence/${encodeURIComponent(String(queryArg.additionId))}/strike`,
        method: "POST",
        body: queryArg.evidenceStrike,
      }),
    }),
    correctIdentity: build.mutation<
      CorrectIdentityApiResponse,
      CorrectIdentityApiArg
    >({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/identity-corrections`,
        method: "POST",
        body: queryArg.identityCorrection,
      }),
    }),
    createWebsiteInquiry: build.mutation<
      CreateWebsiteInquiryApiResponse,
      CreateWebsiteInquiryApiArg
    >({
      query: (queryArg) => ({
        url: `/website-inquiries`,
        method: "POST",
        body: queryArg.websiteInquiry,
      }),
    }),
    convertLead: build.mutation<ConvertLeadApiResponse, ConvertLeadApiArg>({
      query: (queryArg) => ({
        url: `/leads/${encodeURIComponent(String(queryArg.leadId))}/convert`,
        method: "POST",
        body: queryArg.leadConversion,
      }),
    }),
    countOpenWork: build.query<CountOpenWorkApiResponse, CountOpenWorkApiArg>({
      query: (queryArg) => ({
        url: `/accounts/${encodeURIComponent(String(queryArg.userId))}/open-work`,
      }),
    }),
    reassignWork: build.mutation<ReassignWorkApiResponse, ReassignWorkApiArg>({
      query: (queryArg) => ({
        url: `/accounts/${encodeURIComponent(String(queryArg.userId))}/reassign-work`,
        method: "POST",
        body: queryArg.workReassignment,
      }),
    }),
    deactivateUser: build.mutation<
      DeactivateUserApiResponse,
      DeactivateUserApiArg
    >({
      query: (queryArg) => ({
        url: `/accounts/${encodeURIComponent(String(queryArg.userId))}/deactivate`,
        method: "POST",
        body: queryArg.workReassignment,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetOwnAccountApiResponse =
  /** status 200 Successful Response */ AccountDetail;
export type GetOwnAccountApiArg = void;
export type UpdateOwnAccountApiResponse =
  /** status 200 Successful Response */ AccountDetail;
export type UpdateOwnAccountApiArg = {
  profileChanges: ProfileChanges;
};
export type ListAccountsApiResponse =
  /** status 200 Successful Response */ AccountDetail[];
export type ListAccountsApiArg = void;
export type InviteUserApiResponse =
  /** status 201 Successful Response */ CodeDelivery | WriteReceipt;
export type InviteUserApiArg = {
  invitation: Invitation;
};
export type GetAccountApiResponse =
  /** status 200 Successful Response */ AccountDetail;
export type GetAccountApiArg = {
  userId: string;
};
export type UpdateAccountApiResponse =
  /** status 200 Successful Response */ AccountDetail;
export type UpdateAccountApiArg = {
  userId: string;
  accountChanges: AccountChanges;
};
export type IssueAccountCodeApiResponse =
  /** status 200 Successful Response */ CodeDelivery;
export type IssueAccountCodeApiArg = {
  userId: string;
};
export type ActivateUserApiResponse =
  /** status 200 Successful Response */ AccountDetail;
export type ActivateUserApiArg = {
  userId: string;
};
export type ExportAuditFileApiResponse =
  /** status 200 Successful Response */ ExportedFile;
export type ExportAuditFileApiArg = {
  vehicleId: string;
};
export type ExportReceiptApiResponse =
  /** status 200 Successful Response */ ExportedFile;
export type ExportReceiptApiArg = {
  vehicleId: string;
};
export type ExportVehicleRegisterApiResponse =
  /** status 200 Successful Response */ ExportedFile;
export type ExportVehicleRegisterApiArg = {
  registerQuery: RegisterQuery;
};
export type LogInApiResponse = /** status 200 Successful Response */ AuthTokens;
export type LogInApiArg = {
  credentials: Credentials;
};
export type RefreshTokensApiResponse =
  /** status 200 Successful Response */ AuthTokens;
export type RefreshTokensApiArg = {
  refreshTokenRequest: RefreshTokenRequest;
};
export type LogOutApiResponse = unknown;
export type LogOutApiArg = {
  refreshTokenRequest: RefreshTokenRequest;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChange: PasswordChange;
};
export type RequestPasswordResetApiResponse =
  /** status 200 Successful Response */ PasswordResetReceipt;
export type RequestPasswordResetApiArg = {
  passwordResetRequest: PasswordResetRequest;
};
export type RedeemCodeApiResponse =
  /** status 200 Successful Response */ RedeemedAccount;
export type RedeemCodeApiArg = {
  codeRedemption: CodeRedemption;
};
export type ListMatchingLeadIdsApiResponse =
  /** status 200 Successful Response */ MatchingLeadIds;
export type ListMatchingLeadIdsApiArg = {
  search?: string;
  status?: LeadStatus | "open" | null;
  source?: LeadSource | null;
  ownerId?: string | null;
  /** The minimum age of the last contact, or of a lead without one. */
  noContactDays?: number | null;
};
export type AssignLeadsApiResponse =
  /** status 200 Successful Response */ BulkResult;
export type AssignLeadsApiArg = {
  bulkAssignment: BulkAssignment;
};
export type MarkLeadsLostApiResponse =
  /** status 200 Successful Response */ BulkResult;
export type MarkLeadsLostApiArg = {
  bulkLoss: BulkLoss;
};
export type ExportLeadsApiResponse =
  /** status 200 Successful Response */ ExportedFile;
export type ExportLeadsApiArg = {
  leadSelection: LeadSelection;
};
export type GetLeadPapersApiResponse =
  /** status 200 Successful Response */ LeadPapers;
export type GetLeadPapersApiArg = {
  leadId: string;
};
export type UpdateLeadPapersApiResponse =
  /** status 200 Successful Response */ LeadPapers;
export type UpdateLeadPapersApiArg = {
  leadId: string;
  papersChanges: PapersChanges;
};
export type UpdateCertificateApiResponse =
  /** status 200 Successful Response */ VehicleDetail;
export type UpdateCertificateApiArg = {
  vehicleId: string;
  certificateKind: CertificateKind;
  certificateChanges: CertificateChanges;
};
export type ExportCertificateCopyApiResponse =
  /** status 200 Successful Response */ ExportedFile;
export type ExportCertificateCopyApiArg = {
  vehicleId: string;
  certificateKind: CertificateKind;
};
export type ListIncompleteVehiclesApiResponse =
  /** status 200 Successful Response */ IncompleteVehiclePage;
export type ListIncompleteVehiclesApiArg = {
  cursor?: string | null;
  limit?: number;
  startDate?: string | null;
  endDate?: string | null;
  group?: RecordGroup | null;
};
export type CountIncompleteVehiclesApiResponse =
  /** status 200 Successful Response */ IncompleteVehicleCounts;
export type CountIncompleteVehiclesApiArg = {
  startDate?: string | null;
  endDate?: string | null;
};
export type FillMissingRecordApiResponse =
  /** status 200 Successful Response */ VehicleDetail;
export type FillMissingRecordApiArg = {
  vehicleId: string;
  missingRecord: MissingRecord;
  recordCompletion: RecordCompletion;
};
export type SetWaiverApiResponse =
  /** status 200 Successful Response */ VehicleDetail;
export type SetWaiverApiArg = {
  vehicleId: string;
  missingRecord: MissingRecord;
  waiverDecision: WaiverDecision;
};
export type ListCustomersApiResponse =
  /** status 200 Successful Response */ CustomerPage;
export type ListCustomersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetCustomerApiResponse =
  /** status 200 Successful Response */ CustomerDetail;
export type GetCustomerApiArg = {
  customerId: string;
};
export type UpdateCustomerApiResponse =
  /** status 200 Successful Response */ CustomerDetail;
export type UpdateCustomerApiArg = {
  customerId: string;
  customerChanges: CustomerChanges;
};
export type ListDepartmentsApiResponse =
  /** status 200 Successful Response */ DepartmentDetail[];
export type ListDepartmentsApiArg = void;
export type CreateDepartmentApiResponse =
  /** status 201 Successful Response */ DepartmentSummary;
export type CreateDepartmentApiArg = {
  departmentFields: DepartmentFields;
};
export type UpdateDepartmentApiResponse =
  /** status 200 Successful Response */ DepartmentSummary;
export type UpdateDepartmentApiArg = {
  departmentId: string;
  departmentFields: DepartmentFields;
};
export type DeleteDepartmentApiResponse = unknown;
export type DeleteDepartmentApiArg = {
  departmentId: string;
};
export type EraseCustomerApiResponse = unknown;
export type EraseCustomerApiArg = {
  customerId: string;
};
export type GetLeadErasureApiResponse =
  /** status 200 Successful Response */ ErasureDetail;
export type GetLeadErasureApiArg = {
  leadId: string;
};
export type ListRecentErasuresApiResponse =
  /** status 200 Successful Response */ ErasureSummary[];
export type ListRecentErasuresApiArg = void;
export type ListFollowUpRulesApiResponse =
  /** status 200 Successful Response */ FollowUpRuleDetail[];
export type ListFollowUpRulesApiArg = void;
export type SaveFollowUpRuleApiResponse =
  /** status 200 Successful Response */ FollowUpRuleDetail;
export type SaveFollowUpRuleApiArg = {
  followUpRuleFields: FollowUpRuleFields;
};
export type CheckHealthApiResponse = unknown;
export type CheckHealthApiArg = void;
export type GetHomeApiResponse = /** status 200 Successful Response */ Home;
export type GetHomeApiArg = void;
export type ListAssignedPickupsApiResponse =
  /** status 200 Successful Response */ AssignedPickupPage;
export type ListAssignedPickupsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListDueFollowUpsApiResponse =
  /** status 200 Successful Response */ DueFollowUpPage;
export type ListDueFollowUpsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListQueuedVehiclesApiResponse =
  /** status 200 Successful Response */ VehiclePage;
export type ListQueuedVehiclesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListTeamTasksApiResponse =
  /** status 200 Successful Response */ TaskPage;
export type ListTeamTasksApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListUnreadMentionsApiResponse =
  /** status 200 Successful Response */ UnreadMentionPage;
export type ListUnreadMentionsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type PreviewLeadImportApiResponse =
  /** status 200 Successful Response */ ImportPreview;
export type PreviewLeadImportApiArg = {
  previewForm: PreviewForm;
};
export type ImportLeadsApiResponse =
  /** status 200 Successful Response */ ImportResult;
export type ImportLeadsApiArg = {
  importForm: ImportForm;
};
export type ListLeadsApiResponse =
  /** status 200 Successful Response */ LeadPage;
export type ListLeadsApiArg = {
  cursor?: string | null;
  limit?: number;
  search?: string;
  status?: LeadStatus | "open" | null;
  source?: LeadSource | null;
  ownerId?: string | null;
  /** The minimum age of the last contact, or of a lead without one. */
  noContactDays?: number | null;
  sort?: LeadSort;
};
export type CreateLeadApiResponse =
  /** status 201 Successful Response */ LeadDetail | WriteReceipt;
export type CreateLeadApiArg = {
  leadCreate: LeadCreate;
};
export type FindDuplicateLeadsApiResponse =
  /** status 200 Successful Response */ DuplicateMatch[];
export type FindDuplicateLeadsApiArg = {
  phone?: string;
  registrationNumber?: string;
  excludeLeadId?: string | null;
};
export type FindKnownCustomerApiResponse =
  /** status 200 Successful Response */ KnownCustomer | null;
export type FindKnownCustomerApiArg = {
  phone: string;
};
export type GetLeadApiResponse =
  /** status 200 Successful Response */ LeadDetail;
export type GetLeadApiArg = {
  leadId: string;
};
export type DeleteLeadApiResponse = unknown;
export type DeleteLeadApiArg = {
  leadId: string;
};
export type UpdateLeadApiResponse =
  /** status 200 Successful Response */ LeadDetail;
export type UpdateLeadApiArg = {
  leadId: string;
  leadChanges: LeadChanges;
};
export type ChangeLeadStatusApiResponse =
  /** status 200 Successful Response */ LeadDetail | WriteReceipt;
export type ChangeLeadStatusApiArg = {
  leadId: string;
  leadStatusUpdate: LeadStatusUpdate;
};
export type ChangeLeadOwnerApiResponse =
  /** status 200 Successful Response */ LeadDetail;
export type ChangeLeadOwnerApiArg = {
  leadId: string;
  leadOwnerUpdate: LeadOwnerUpdate;
};
export type LogInteractionApiResponse =
  /** status 201 Successful Response */ InteractionDetail | WriteReceipt;
export type LogInteractionApiArg = {
  leadId: string;
  interactionCreate: InteractionCreate;
};
export type GetInteractionApiResponse =
  /** status 200 Successful Response */ InteractionDetail;
export type GetInteractionApiArg = {
  interactionId: string;
};
export type UpdateInteractionApiResponse =
  /** status 200 Successful Response */ InteractionDetail;
export type UpdateInteractionApiArg = {
  interactionId: string;
  interactionChanges: InteractionChanges;
};
export type DeleteInteractionApiResponse = unknown;
export type DeleteInteractionApiArg = {
  interactionId: string;
};
export type SearchLocalitiesApiResponse =
  /** status 200 Successful Response */ LocalitySummary[];
export type SearchLocalitiesApiArg = {
  search?: string;
};
export type GetMaterialSummaryApiResponse =
  /** status 200 Successful Response */ MaterialSummary;
export type GetMaterialSummaryApiArg = {
  startDate: string;
  endDate: string;
};
export type ExportMassFlowApiResponse =
  /** status 200 Successful Response */ ExportedFile;
export type ExportMassFlowApiArg = {
  requestedRange: RequestedRange;
};
export type ListRecyclersApiResponse =
  /** status 200 Successful Response */ Recycler[];
export type ListRecyclersApiArg = void;
export type ListMaterialEntriesApiResponse =
  /** status 200 Successful Response */ MaterialEntryPage;
export type ListMaterialEntriesApiArg = {
  cursor?: string | null;
  limit?: number;
  startDate?: string | null;
  endDate?: string | null;
  kind?: MaterialEntryKind | null;
  material?: Material | null;
  vehicleId?: string | null;
};
export type CreateMaterialEntryApiResponse =
  /** status 201 Successful Response */ WriteReceipt;
export type CreateMaterialEntryApiArg = {
  materialEntryCreate: MaterialEntryCreate;
};
export type VoidMaterialEntryApiResponse =
  /** status 200 Successful Response */ WriteReceipt;
export type VoidMaterialEntryApiArg = {
  entryId: string;
  materialEntryVoid: MaterialEntryVoid;
};
export type UploadMediaApiResponse =
  /** status 201 Successful Response */ MediaDetail;
export type UploadMediaApiArg = {
  mediaForm: MediaForm;
};
export type DownloadMediaApiResponse = unknown;
export type DownloadMediaApiArg = {
  mediaId: string;
};
export type DownloadThumbnailApiResponse = unknown;
export type DownloadThumbnailApiArg = {
  mediaId: string;
};
export type DownloadCoverApiResponse = unknown;
export type DownloadCoverApiArg = {
  mediaId: string;
};
export type ListNotificationsApiResponse =
  /** status 200 Successful Response */ NotificationPage;
export type ListNotificationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetUnreadSummaryApiResponse =
  /** status 200 Successful Response */ UnreadSummary;
export type GetUnreadSummaryApiArg = void;
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  readSelection: ReadSelection;
};
export type ListNotificationSettingsApiResponse =
  /** status 200 Successful Response */ NotificationSetting[];
export type ListNotificationSettingsApiArg = void;
export type UpdateNotificationSettingApiResponse = unknown;
export type UpdateNotificationSettingApiArg = {
  kind: NotificationKind;
  notificationSettingUpdate: NotificationSettingUpdate;
};
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  pushRegistration: PushRegistration;
};
export type ListPendingPushesApiResponse =
  /** status 200 Successful Response */ NotificationDetail[];
export type ListPendingPushesApiArg = void;
export type AcknowledgePushesApiResponse = unknown;
export type AcknowledgePushesApiArg = {
  pushAcknowledgement: PushAcknowledgement;
};
export type ListRemindersApiResponse =
  /** status 200 Successful Response */ Reminder[];
export type ListRemindersApiArg = void;
export type LoadOfflineWorkApiResponse =
  /** status 200 Successful Response */ OfflineWork;
export type LoadOfflineWorkApiArg = {
  offlineWorkQuery: OfflineWorkQuery;
};
export type GetOfflineReferenceApiResponse =
  /** status 200 Successful Response */ OfflineReference;
export type GetOfflineReferenceApiArg = {
  /** Omits the parts that still have these digests. */
  digests?: string[];
};
export type CheckReadinessApiResponse = unknown;
export type CheckReadinessApiArg = void;
export type GetServerStatusApiResponse =
  /** status 200 Successful Response */ ServerStatus;
export type GetServerStatusApiArg = void;
export type HoldVehicleApiResponse =
  /** status 200 Successful Response */ VehicleDetail;
export type HoldVehicleApiArg = {
  vehicleId: string;
  holdCreate: HoldCreate;
};
export type ReleaseHoldApiResponse =
  /** status 200 Successful Response */ VehicleDetail;
export type ReleaseHoldApiArg = {
  vehicleId: string;
  holdRelease: HoldRelease;
};
export type CancelOrderApiResponse =
  /** status 200 Successful Response */ VehicleDetail;
export type CancelOrderApiArg = {
  vehicleId: string;
  orderCancellation: OrderCancellation;
};
export type RecordDepositCertificateApiResponse =
  /** status 200 Successful Response */ VehicleDetail;
export type RecordDepositCertificateApiArg = {
  vehicleId: string;
  depositCertificateUpdate: DepositCertificateUpdate;
};
export type ArrangeDropOffApiResponse =
  /** status 200 Successful Response */ VehicleDetail;
export type ArrangeDropOffApiArg = {
  vehicleId: string;
  dropOffCreate: DropOffCreate;
};
export type SetYardPositionApiResponse =
  /** status 200 Successful Response */ VehicleDetail;
export type SetYardPositionApiArg = {
  vehicleId: string;
  yardPositionUpdate: YardPositionUpdate;
};
export type SetAgreedPriceApiResponse =
  /** status 200 Successful Response */ VehiclePayments | WriteReceipt;
export type SetAgreedPriceApiArg = {
  vehicleId: string;
  priceUpdate: PriceUpdate;
};
export type GetVehiclePaymentsApiResponse =
  /** status 200 Successful Response */ VehiclePayments;
export type GetVehiclePaymentsApiArg = {
  vehicleId: string;
};
export type RecordPaymentApiResponse =
  /** status 201 Successful Response */ VehiclePayments | WriteReceipt;
export type RecordPaymentApiArg = {
  vehicleId: string;
  paymentCreate: PaymentCreate;
};
export type VoidPaymentApiResponse =
  /** status 200 Successful Response */ VehiclePayments | WriteReceipt;
export type VoidPaymentApiArg = {
  vehicleId: string;
  paymentId: string;
  paymentVoid: PaymentVoid;
};
export type GetPickupBoardApiResponse =
  /** status 200 Successful Response */ PickupBoard;
export type GetPickupBoardApiArg = {
  date: string;
};
export type SuggestLocalityApiResponse =
  /** status 200 Successful Response */ LocalitySuggestion;
export type SuggestLocalityApiArg = {
  vehicleId: string;
};
export type ListAgentAvailabilityApiResponse =
  /** status 200 Successful Response */ AgentAvailability[];
export type ListAgentAvailabilityApiArg = {
  date: string;
  slot: PickupSlot;
};
export type BookPickupApiResponse =
  /** status 201 Successful Response */ PickupDetail | WriteReceipt;
export type BookPickupApiArg = {
  pickupCreate: PickupCreate;
};
export type GetPickupApiResponse =
  /** status 200 Successful Response */ PickupDetail;
export type GetPickupApiArg = {
  pickupId: string;
};
export type UpdatePickupApiResponse =
  /** status 200 Successful Response */ PickupDetail;
export type UpdatePickupApiArg = {
  pickupId: string;
  pickupChanges: PickupChanges;
};
export type StartPickupApiResponse =
  /** status 200 Successful Response */ PickupDetail | WriteReceipt;
export type StartPickupApiArg = {
  pickupId: string;
  pickupStart: PickupStart;
};
export type FailPickupApiResponse =
  /** status 200 Successful Response */ PickupDetail | WriteReceipt;
export type FailPickupApiArg = {
  pickupId: string;
  pickupFailure: PickupFailure;
};
export type ListRatesApiResponse =
  /** status 200 Successful Response */ RateDetail[];
export type ListRatesApiArg = void;
export type SaveRateApiResponse = unknown;
export type SaveRateApiArg = {
  vehicleCategory: VehicleCategory;
  rateUpdate: RateUpdate;
};
export type ListVehicleModelsApiResponse =
  /** status 200 Successful Response */ VehicleModel[];
export type ListVehicleModelsApiArg = void;
export type GetDashboardApiResponse =
  /** status 200 Successful Response */ Dashboard;
export type GetDashboardApiArg = {
  startDate?: string | null;
  endDate?: string | null;
};
export type ListStaffPerformanceApiResponse =
  /** status 200 Successful Response */ StaffPerformance[];
export type ListStaffPerformanceApiArg = {
  startDate: string;
  endDate: string;
  departmentId?: string | null;
};
export type ListFigureRecordsApiResponse =
  /** status 200 Successful Response */ FigureRecordPage;
export type ListFigureRecordsApiArg = {
  cursor?: string | null;
  limit?: number;
  startDate: string;
  endDate: string;
  figure: Figure;
  /** The user for whom the records count. */
  userId?: string | null;
};
export type GetReportOptionsApiResponse =
  /** status 200 Successful Response */ ReportOptions;
export type GetReportOptionsApiArg = void;
export type RunReportApiResponse =
  /** status 200 Successful Response */ ReportResult;
export type RunReportApiArg = {
  reportDefinition: ReportDefinition;
};
export type ExportReportApiResponse =
  /** status 200 Successful Response */ ReportExport;
export type ExportReportApiArg = {
  namedReport: NamedReport;
};
export type ListSavedReportsApiResponse =
  /** status 200 Successful Response */ SavedReportPage;
export type ListSavedReportsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateSavedReportApiResponse =
  /** status 201 Successful Response */ SavedReportDetail | WriteReceipt;
export type CreateSavedReportApiArg = {
  savedReportCreate: SavedReportCreate;
};
export type GetSavedReportApiResponse =
  /** status 200 Successful Response */ SavedReportDetail;
export type GetSavedReportApiArg = {
  reportId: string;
};
export type UpdateSavedReportApiResponse =
  /** status 200 Successful Response */ SavedReportDetail;
export type UpdateSavedReportApiArg = {
  reportId: string;
  namedReport: NamedReport;
};
export type DeleteSavedReportApiResponse = unknown;
export type DeleteSavedReportApiArg = {
  reportId: string;
};
export type SearchRecordsApiResponse =
  /** status 200 Successful Response */ SearchResults;
export type SearchRecordsApiArg = {
  search: string;
};
export type ListTasksApiResponse =
  /** status 200 Successful Response */ TaskPage;
export type ListTasksApiArg = {
  cursor?: string | null;
  limit?: number;
  view?: TaskView;
  /** Omit for open and in_progress. */
  status?: TaskStatus | null;
  assigneeId?: string | null;
  overdue?: boolean;
};
export type CreateTaskApiResponse =
  /** status 201 Successful Response */ TaskDetail | WriteReceipt;
export type CreateTaskApiArg = {
  taskCreate: TaskCreate;
};
export type GetTaskApiResponse =
  /** status 200 Successful Response */ TaskDetail;
export type GetTaskApiArg = {
  taskId: string;
};
export type UpdateTaskApiResponse =
  /** status 200 Successful Response */ TaskDetail;
export type UpdateTaskApiArg = {
  taskId: string;
  taskChanges: TaskChanges;
};
export type CancelTaskApiResponse =
  /** status 200 Successful Response */ TaskDetail;
export type CancelTaskApiArg = {
  taskId: string;
};
export type ReopenTaskApiResponse =
  /** status 200 Successful Response */ WriteReceipt;
export type ReopenTaskApiArg = {
  taskId: string;
  taskReopening: TaskReopening;
};
export type StartTaskApiResponse =
  /** status 200 Successful Response */ WriteReceipt;
export type StartTaskApiArg = {
  taskId: string;
  taskTransition: TaskTransition;
};
export type CompleteTaskApiResponse =
  /** status 200 Successful Response */ WriteReceipt;
export type CompleteTaskApiArg = {
  taskId: string;
  taskTransition: TaskTransition;
};
export type AddCommentApiResponse =
  /** status 201 Successful Response */ WriteReceipt;
export type AddCommentApiArg = {
  taskId: string;
  commentCreate: CommentCreate;
};
export type UpdateCommentApiResponse =
  /** status 200 Successful Response */ WriteReceipt;
export type UpdateCommentApiArg = {
  commentId: string;
  commentFields: CommentFields;
};
export type DeleteCommentApiResponse = unknown;
export type DeleteCommentApiArg = {
  commentId: string;
};
export type MarkMentionsReadApiResponse = unknown;
export type MarkMentionsReadApiArg = {
  mentionsRead: MentionsRead;
};
export type GetProfileApiResponse =
  /** status 200 Successful Response */ UserProfile;
export type GetProfileApiArg = void;
export type ListUsersApiResponse =
  /** status 200 Successful Response */ UserSummary[];
export type ListUsersApiArg = void;
export type GetStageCatalogApiResponse =
  /** status 200 Successful Response */ StageCatalog;
export type GetStageCatalogApiArg = void;
export type ListVehiclesApiResponse =
  /** status 200 Successful Response */ VehiclePage;
export type ListVehiclesApiArg = {
  cursor?: string | null;
  limit?: number;
  search?: string;
  stage?: Stage | null;
  overdue?: boolean;
  inProcess?: boolean;
  unpaid?: boolean;
  held?: boolean;
  cancelled?: boolean;
};
export type CountVehiclesApiResponse =
  /** status 200 Successful Response */ VehicleCounts;
export type CountVehiclesApiArg = {
  search?: string;
};
export type GetVehicleApiResponse =
  /** status 200 Successful Response */ VehicleDetail;
export type GetVehicleApiArg = {
  vehicleId: string;
};
export type AdvanceStageApiResponse =
  /** status 200 Successful Response */ VehicleDetail;
export type AdvanceStageApiArg = {
  vehicleId: string;
  stageMove: StageMove;
};
export type RollBackStageApiResponse =
  /** status 200 Successful Response */ VehicleDetail;
export type RollBackStageApiArg = {
  vehicleId: string;
  stageRollback: StageRollback;
};
export type CorrectStageApiResponse =
  /** status 200 Successful Response */ VehicleDetail;
export type CorrectStageApiArg = {
  vehicleId: string;
  stageCorrection: StageCorrection;
};
export type AddEvidenceApiResponse =
  /** status 200 Successful Response */ VehicleDetail;
export type AddEvidenceApiArg = {
  vehicleId: string;
  evidenceAdditionCreate: EvidenceAdditionCreate;
};
export type StrikeEvidenceApiResponse =
  /** status 200 Successful Response */ VehicleDetail;
export type StrikeEvidenceApiArg = {
  vehicleId: string;
  additionId: string;
  evidenceStrike: EvidenceStrike;
};
export type CorrectIdentityApiResponse =
  /** status 200 Successful Response */ VehicleDetail;
export type CorrectIdentityApiArg = {
  vehicleId: string;
  identityCorrection: IdentityCorrection;
};
export type CreateWebsiteInquiryApiResponse =
  /** status 200 Successful Response */ InquiryReceipt;
export type CreateWebsiteInquiryApiArg = {
  websiteInquiry: WebsiteInquiry;
};
export type ConvertLeadApiResponse =
  /** status 200 Successful Response */ VehicleDetail;
export type ConvertLeadApiArg = {
  leadId: string;
  leadConversion: LeadConversion;
};
export type CountOpenWorkApiResponse =
  /** status 200 Successful Response */ OpenWork;
export type CountOpenWorkApiArg = {
  userId: string;
};
export type ReassignWorkApiResponse = unknown;
export type ReassignWorkApiArg = {
  userId: string;
  workReassignment: WorkReassignment;
};
export type DeactivateUserApiResponse =
  /** status 200 Successful Response */ AccountDetail;
export type DeactivateUserApiArg = {
  userId: string;
  workReassignment: WorkReassignment;
};
export type Role =
  "telecaller" | "agent" | "yard" | "compliance" | "manager" | "admin";
export type DepartmentSummary = {
  id: string;
  name: string;
};
export type AccountStatus = "active" | "invited" | "inactive";
export type AccountDetail = {
  id: string;
  name: string;
  role: Role;
  department: DepartmentSummary | null;
  active: boolean;
  email: string;
  phone: string | null;
  formattedPhone: string | null;
  status: AccountStatus;
  /** null unless an invitation code exists. */
  invitationExpiresAt: string | null;
};
export type ErrorCode =
  | "app_update_required"
  | "database_unavailable"
  | "date_in_future"
  | "forbidden"
  | "id_conflict"
  | "internal_error"
  | "not_found"
  | "rate_limited"
  | "record_busy"
  | "request_too_large"
  | "unauthorized"
  | "validation_failed"
  | "department_exists"
  | "email_in_use"
  | "inactive"
  | "invalid_code"
  | "invalid_credentials"
  | "last_admin"
  | "open_pickups_remain"
  | "unknown_department"
  | "user_deactivated"
  | "user_unavailable"
  | "wrong_password"
  | "callback_in_past"
  | "customer_erased"
  | "customer_has_vehicle"
  | "edit_window_expired"
  | "identity_locked"
  | "invalid_phone"
  | "lead_converted"
  | "lead_has_vehicle"
  | "lead_lost"
  | "lead_status_conflict"
  | "phone_in_use"
  | "registration_changed"
  | "registration_closed"
  | "registration_in_process"
  | "registration_locked"
  | "registration_required"
  | "import_empty"
  | "import_malformed_row"
  | "import_password_protected"
  | "import_too_many_rows"
  | "import_unreadable"
  | "import_unsupported_format"
  | "import_workbook_too_large"
  | "pickup_already_booked"
  | "pickup_changed"
  | "pickup_finished"
  | "pickup_reassigned"
  | "slot_in_past"
  | "certificate_in_use"
  | "correction_conflict"
  | "documents_locked"
  | "evidence_struck_out"
  | "gas_cylinder_unanswered"
  | "hold_conflict"
  | "invalid_media_reference"
  | "reason_required"
  | "record_not_missing"
  | "record_not_waived"
  | "requirements_not_met"
  | "scrapping_certificate_in_use"
  | "stage_conflict"
  | "too_late_to_cancel"
  | "vehicle_cancelled"
  | "vehicle_closed"
  | "vehicle_held"
  | "entry_voided"
  | "vehicle_not_at_yard"
  | "amount_exceeds_balance"
  | "payment_already_recorded"
  | "payment_voided"
  | "price_below_paid"
  | "due_time_in_past"
  | "task_automatic"
  | "task_finished"
  | "task_reassigned"
  | "task_reopened"
  | "range_too_long"
  | "too_many_groups"
  | "unknown_filter_value"
  | "unsupported_combination"
  | "media_storage_full"
  | "media_storage_unavailable"
  | "media_too_large"
  | "unsupported_media"
  | "video_too_long"
  | "unknown";
export type FieldCause =
  | "invalid_characters"
  | "invalid_email"
  | "missing"
  | "too_large"
  | "too_long"
  | "too_small"
  | "unsupported_year";
export type Stage =
  | "pickup_scheduled"
  | "collected"
  | "received_at_yard"
  | "documents_verified"
  | "depolluted"
  | "dismantled"
  | "certificate_issued"
  | "registration_cancelled"
  | "closed";
export type LeadStatus =
  "new" | "contacted" | "interested" | "converted" | "lost";
export type ErrorResponse = {
  code: ErrorCode;
  message: string;
  invalidFields?: string[] | null;
  /** For those of `invalidFields` whose cause a user can correct. */
  fieldCauses?: {
    [key: string]: FieldCause;
  } | null;
  /** Equals the Retry-After header. */
  retryAfterSeconds?: number | null;
  rowNumber?: number | null;
  /** The format of a file that is no spreadsheet. */
  formatName?: string | null;
  unmetRequirements?: string[] | null;
  currentStage?: Stage | null;
  movedByName?: string | null;
  registrationNumber?: string | null;
  currentLeadStatus?: LeadStatus | null;
  /** Who made the newer decision. */
  changedByName?: string | null;
  /** Who has the pickup or task now. */
  assigneeName?: string | null;
  /** The order that conflicts with the request. */
  vehicleId?: string | null;
};
export type ProfileChanges = {
  name?: string;
  phone?: string;
};
export type CodePurpose = "invitation" | "password_reset";
export type MailStatus = "sent" | "failed" | "not_configured";
export type CodeDelivery = {
  code: string;
  purpose: CodePurpose;
  expiresAt: string;
  account: AccountDetail;
  mailStatus: MailStatus;
};
export type WriteReceipt = {
  id: string;
};
export type Invitation = {
  /** Client-generated. It becomes the user's id. */
  id?: string;
  name: string;
  phone?: string;
  email: string;
  role: Role;
  departmentId?: string | null;
};
export type AccountChanges = {
  name?: string;
  phone?: string;
  email?: string;
  role?: Role;
  departmentId?: string | null;
  /** Required when an agent with open pickups gets another role. */
  pickupAgentId?: string | null;
};
export type ExportedFile = {
  fileName: string;
  mediaType: string;
  /** A phone's file API takes binary content in Base64. */
  contentBase64: string;
};
export type RegisterDate =
  "order_created" | "received_at_yard" | "certificate_issued";
export type RegisterQuery = {
  startDate: string;
  endDate: string;
  /** The date of a vehicle that must be in the range. */
  dateField: RegisterDate;
};
export type AuthTokens = {
  /** The owner of the tokens, whose stored data the app opens offline. */
  userId: string;
  accessToken: string;
  refreshToken: string;
  /** The lifetime of the access token. */
  expiresInSeconds?: number;
};
export type Credentials = {
  email: string;
  password: string;
  deviceId: string;
};
export type RefreshTokenRequest = {
  refreshToken: string;
};
export type PasswordChange = {
  currentPassword: string;
  newPassword: string;
};
export type PasswordResetReceipt = {
  /** If false, the address gets no mail, and only an admin can issue a reset code. */
  isMailConfigured: boolean;
};
export type PasswordResetRequest = {
  email: string;
};
export type RedeemedAccount = {
  email: string;
};
export type CodeRedemption = {
  /** Case, spaces and dashes are ignored. */
  code: string;
  password: string;
};
export type MatchingLeadIds = {
  /** Newest first. */
  leadIds: string[];
  /** Whether more leads match than one bulk action accepts. */
  isTruncated: boolean;
};
export type LeadSource = "call" | "walk_in" | "website" | "referral" | "other";
export type BulkResult = {
  /** null for the retry of an applied request. */
  changedCount: number | null;
};
export type BulkAssignment = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  leadIds: string[];
  ownerIds: string[];
};
export type BulkLoss = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  leadIds: string[];
  lostReason: string;
};
export type LeadSelection = {
  leadIds: string[];
};
export type SellerType =
  "owner" | "representative" | "heir" | "company" | "auction_buyer";
export type Paper =
  | "original_rc"
  | "invoice"
  | "identity_proof"
  | "written_authorization"
  | "letter_of_authority"
  | "representative_proof"
  | "death_certificate"
  | "succession_proof"
  | "sale_order";
export type PaperState = {
  paper: Paper;
  isReady: boolean;
};
export type RegisterCheck = "loan" | "dues" | "theft_record" | "blacklist";
export type CheckResult = "clear" | "problem" | "not_checked";
export type CheckState = {
  check: RegisterCheck;
  result: CheckResult;
  userName: string | null;
  checkedAt: string | null;
};
export type Fuel = "petrol" | "diesel" | "cng" | "lpg" | "electric" | "hybrid";
export type LeadSubject = {
  customerName: string;
  /** The chassis number if `isUnregistered`. */
  registrationNumber: string | null;
  isUnregistered: boolean;
  make: string;
  model: string;
  year: number | null;
  fuel: Fuel | null;
};
export type PaperList = {
  sellerType: SellerType;
  papers: Paper[];
};
export type LeadPapers = {
  sellerType: SellerType | null;
  registeredOwnerName: string;
  /** The list of `sellerType`, or else of an owner. */
  requiredPapers: PaperState[];
  /** Empty until a seller type is chosen or a paper is ticked. */
  missingPapers: Paper[];
  /** Empty for an agent. */
  checks: CheckState[];
  /** Empty for an agent. */
  problems: RegisterCheck[];
  subject: LeadSubject;
  phone: string;
  /** The vehicle that is not cancelled. */
  vehicleId: string | null;
  paperLists: PaperList[];
  /** Including those of another seller type. */
  readyPapers: Paper[];
};
export type PapersChanges = {
  sellerType?: SellerType | null;
  registeredOwnerName?: string;
  /** Whether each paper is ready. */
  papers?: {
    [key: string]: boolean;
  };
  checks?: {
    [key: string]: CheckResult;
  };
};
export type PapersDetail = {
  sellerType: SellerType | null;
  registeredOwnerName: string;
  /** The list of `sellerType`, or else of an owner. */
  requiredPapers: PaperState[];
  /** Empty until a seller type is chosen or a paper is ticked. */
  missingPapers: Paper[];
  /** Empty for an agent. */
  checks: CheckState[];
  /** Empty for an agent. */
  problems: RegisterCheck[];
};
export type CertificateKind = "deposit" | "scrapping";
export type MediaCategory =
  | "vehicle"
  | "registration_document"
  | "owner_id"
  | "ownership_proof"
  | "chassis_number"
  | "depollution"
  | "dismantling"
  | "chassis_cutout"
  | "certificate"
  | "shipment_slip"
  | "other";
export type MediaKind = "photo" | "video" | "pdf";
export type MediaDetail = {
  id: string;
  category: MediaCategory;
  kind: MediaKind;
  sizeBytes: number;
  createdAt: string;
  canView: boolean;
};
export type CertificateDetail = {
  kind: CertificateKind;
  number: string | null;
  issueDate: string | null;
  copyMedia: MediaDetail | null;
  canEdit: boolean;
};
export type MissingRecord =
  | "deposit_number"
  | "deposit_copy"
  | "scrapping_number"
  | "scrapping_copy"
  | "chassis_number"
  | "cutout_photo"
  | "loan_problem"
  | "dues_problem"
  | "theft_record_problem"
  | "blacklist_problem";
export type UserReference = {
  id: string;
  name: string;
};
export type WaivedRecord = {
  missingRecord: MissingRecord;
  user: UserReference;
  occurredAt: string;
  reason: string;
};
export type Balance = {
  paidPaise: number;
  /** null without an agreed price, and for a cancelled order. */
  duePaise: number | null;
  isUnpaid: boolean;
};
export type PickupSlot = "morning" | "afternoon" | "evening";
export type PickupTime = {
  scheduledAt: string;
  slot: PickupSlot;
};
export type PickupAssignment = {
  agentName: string;
  /** null unless the user may see the customer's address. */
  area: string | null;
};
export type CustomerContact = {
  phone: string;
  formattedPhone: string;
  secondPhone: string | null;
  formattedSecondPhone: string | null;
  address: string;
};
export type PickupStatus =
  "scheduled" | "en_route" | "collected" | "failed" | "cancelled";
export type PickupSummary = {
  scheduledAt: string;
  slot: PickupSlot;
  id: string;
  agent: UserReference;
  status: PickupStatus;
  /** null unless the user may open the pickup. */
  failureReason: string | null;
  isAgentUnavailable: boolean;
  canOpen: boolean;
};
export type StageValues = {
  weightKg?: number | null;
  yardPosition?: string | null;
  chassisNo?: string | null;
  engineNo?: string | null;
  cutoutLocation?: string | null;
  certificateNo?: string | null;
  scrappingCertificateNo?: string | null;
  referenceNumber?: string | null;
};
export type ChecklistItem =
  | "fuel"
  | "oil"
  | "coolant"
  | "battery"
  | "tyres"
  | "refrigerant"
  | "gas_cylinder"
  | "airbags"
  | "body_steel"
  | "engine_and_gearbox"
  | "non_ferrous_metals"
  | "catalytic_converter"
  | "electricals"
  | "plastics_and_rubber"
  | "glass";
export type ChecklistAnswer = "removed" | "not_applicable" | "recycled";
export type ChecklistEntry = {
  item: ChecklistItem;
  answer: ChecklistAnswer;
};
export type MissingPart = "battery" | "catalyst" | "wheels" | "engine";
export type HandoverDetail = {
  missingParts: MissingPart[];
  handedOverBy: string;
  isSigned: boolean;
  /** Also empty when the user may not see it. */
  signature: string;
};
export type DeviceLocation = {
  lat: number;
  lng: number;
  accuracyMeters: number;
};
export type StageEvidence = {
  stage: Stage;
  user: UserReference;
  occurredAt: string;
  note: string;
  values: StageValues;
  checklist: ChecklistEntry[];
  handover: HandoverDetail | null;
  media: MediaDetail[];
  isCorrected: boolean;
  hasLocation: boolean;
  /** null unless the user may see the customer's address. */
  location: DeviceLocation | null;
};
export type StageRecordKind = "advance" | "rollback" | "correction";
export type StageRecordDetail = {
  stage: Stage;
  user: UserReference;
  occurredAt: string;
  note: string;
  values: StageValues;
  checklist: ChecklistEntry[];
  handover: HandoverDetail | null;
  media: MediaDetail[];
  id: string;
  kind: StageRecordKind;
  supersededMedia: MediaDetail[];
};
export type PaperChangeDetail = {
  field: Paper | RegisterCheck | ("seller_type" | "registered_owner_name");
  oldValue: string | boolean | null;
  newValue: string | boolean | null;
};
export type OrderRecordKind =
  | "hold"
  | "inherited_hold"
  | "hold_transfer"
  | "release"
  | "cancellation"
  | "deposit_certificate"
  | "agreed_price"
  | "handover_price"
  | "unapplied_handover_price"
  | "drop_off"
  | "yard_position"
  | "details_change"
  | "identity_correction"
  | "evidence_strike"
  | "papers_change"
  | "certificate_details"
  | "waiver"
  | "waiver_withdrawal"
  | "reported_collection";
export type RecordedField =
  | "registration_number"
  | "is_unregistered"
  | "customer_name"
  | "make"
  | "model"
  | "year"
  | "fuel"
  | "category"
  | "phone"
  | "second_phone"
  | "address"
  | "pickup_address";
export type FieldChangeDetail = {
  field: RecordedField;
  oldValue: string | number | boolean | null;
  newValue: string | number | boolean | null;
};
export type OrderRecordDetail = {
  paperChanges?: PaperChangeDetail[];
  certificateKind?: CertificateKind | null;
  issueDate?: string | null;
  copyMediaId?: string | null;
  missingRecord?: MissingRecord | null;
  id: string;
  kind: OrderRecordKind;
  user: UserReference;
  occurredAt: string;
  reason: string;
  certificateNo: string | null;
  pricePaise: number | null;
  yardPosition: string | null;
  /** Those that the user may see. */
  changes: FieldChangeDetail[];
};
export type EvidenceAdditionDetail = {
  id: string;
  stage: Stage;
  user: UserReference;
  occurredAt: string;
  note: string;
  media: MediaDetail[];
  handover?: HandoverDetail | null;
  /** The record that struck this evidence out. */
  strike: OrderRecordDetail | null;
};
export type VehicleDetail = {
  /** null if untouched, or hidden from the user. */
  papers?: PapersDetail | null;
  /** Those that can exist by now. */
  certificates?: CertificateDetail[];
  /** Empty unless the user audits. */
  missingRecords?: MissingRecord[];
  waivedRecords?: WaivedRecord[];
  /** Whether the user may fill or waive a record. */
  canCompleteFile?: boolean;
  id: string;
  subject: LeadSubject;
  stage: Stage;
  stageEnteredAt: string;
  isOverdue: boolean;
  holdReason: string | null;
  cancelledAt: string | null;
  /** null unless the user may see payments. */
  balance: Balance | null;
  coverMediaId: string | null;
  /** The customer brings the vehicle to the yard. */
  isDropOff: boolean;
  /** null while no pickup is booked. */
  pickupTime: PickupTime | null;
  /** null unless a pickup is open. */
  pickupAssignment: PickupAssignment | null;
  leadId: string;
  pickupId: string | null;
  chassisNo: string | null;
  engineNo: string | null;
  certificateNo: string | null;
  scrappingCertificateNo: string | null;
  weightKg: number | null;
  yardPosition: string | null;
  /** Prefills a booking's instructions. Empty unless `canBookPickup`. */
  leadNotes: string;
  /** Also null when the user may not see it. */
  agreedPricePaise: number | null;
  activeHoldId: string | null;
  /** The number of moves back. */
  revision: number;
  /** If true, Depolluted requires the item `gas_cylinder`. */
  hasGasCylinder: boolean;
  /** A former agent who reported the collection. */
  reportedCollectorName: string | null;
  creator: UserReference;
  createdAt: string;
  customerContact: CustomerContact | null;
  pickups: PickupSummary[];
  evidence: StageEvidence[];
  stageRecords: StageRecordDetail[];
  orderRecords: OrderRecordDetail[];
  evidenceAdditions: EvidenceAdditionDetail[];
  allowedStages: Stage[];
  canOpenLead: boolean;
  canBookPickup: boolean;
  canMoveBack: boolean;
  canHold: boolean;
  canRelease: boolean;
  canCancel: boolean;
  canRecordCertificate: boolean;
  canCorrectIdentity: boolean;
  canReplaceDocuments: boolean;
  canStrikeEvidence: boolean;
  canSetYardPosition: boolean;
  canShareReceipt: boolean;
};
export type CertificateChanges = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  issueDate?: string | null;
  copyMediaId?: string | null;
  /** Required to replace or remove a value. */
  reason?: string;
};
export type IncompleteVehicle = {
  id: string;
  leadId: string;
  subject: LeadSubject;
  stage: Stage;
  coverMediaId: string | null;
  missingRecords: MissingRecord[];
  canCompleteFile: boolean;
};
export type IncompleteVehiclePage = {
  items: IncompleteVehicle[];
  nextCursor: string | null;
};
export type RecordGroup = "certificates" | "cutout" | "chassis" | "papers";
export type RecordGroupCount = {
  group: RecordGroup;
  vehicleCount: number;
};
export type IncompleteVehicleCounts = {
  totalCount: number;
  groups: RecordGroupCount[];
};
export type RecordCompletion = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  /** For a certificate number or the chassis number. */
  number?: string;
  /** For the cut-out photo. */
  mediaIds?: string[];
  cutoutLocation?: string;
  reason: string;
};
export type WaiverDecision = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  /** false withdraws the waiver. */
  isWaived: boolean;
  reason: string;
};
export type CustomerDetail = {
  id: string;
  name: string;
  phone: string;
  address: string;
  lat: number | null;
  lng: number | null;
};
export type CustomerPage = {
  items: CustomerDetail[];
  nextCursor: string | null;
};
export type CustomerChanges = {
  name?: string;
  phone?: string;
  address?: string;
};
export type DepartmentDetail = {
  id: string;
  name: string;
  /** Excludes deactivated users. */
  memberCount: number;
};
export type DepartmentFields = {
  name: string;
};
export type KeptVehicle = {
  id: string;
  registrationNumber: string;
};
export type ErasureDetail = {
  userName: string;
  createdAt: string;
  /** Other records in which the customer's details were masked. */
  maskedRecordCount: number;
  /** Audited records that still quote the customer's phone. */
  keptRecordCount: number;
  /** The vehicles of those records. */
  keptVehicles: KeptVehicle[];
};
export type ErasureSummary = {
  id: string;
  /** Erased and masked items, whose cached copies an app must delete. */
  itemIds: string[];
};
export type Outcome = "reached" | "no_answer" | "callback" | "not_interested";
export type FollowUpRuleDetail = {
  id: string;
  /** null for a new lead's first follow-up. */
  onOutcome: Outcome | null;
  delayHours: number;
  active: boolean;
};
export type FollowUpRuleFields = {
  /** null for a new lead's first follow-up. */
  onOutcome: Outcome | null;
  delayHours: number;
  active: boolean;
};
export type HomeCounts = {
  pickups: number;
  followUps: number;
  vehicles: number;
  tasks: number;
  teamTasks: number;
  mentions: number;
};
export type VehicleQueue = "waiting" | "unbooked" | "attention";
export type DayFigures = {
  newLeadCount: number;
  receivedWeightKg: number;
  /** Due on all collected vehicles, whenever they were collected. */
  unpaidPaise: number;
  overdueVehicleCount: number;
  heldVehicleCount: number;
  /** With missing records, in this financial year. */
  incompleteVehicleCount: number;
};
export type PickupProgress = {
  scheduled: number;
  enRoute: number;
  collected: number;
  failed: number;
  unbooked: number;
};
export type SetupProgress = {
  /** The working roles without an active or invited user. */
  missingRoles: Role[];
  hasRates: boolean;
  hasLeads: boolean;
};
export type TransportMethod = "drive" | "tow" | "crane";
export type AssignedPickup = {
  scheduledAt: string;
  slot: PickupSlot;
  id: string;
  vehicleId: string;
  subject: LeadSubject;
  status: PickupStatus;
  /** Orders the stops of one slot, as on the pickup board. */
  createdAt: string;
  leadId: string;
  phone: string;
  address: string;
  secondPhone: string | null;
  area: string;
  instructions: string;
  transportMethod: TransportMethod | null;
  revision: number;
  holdReason: string | null;
  reportedCollectorName: string | null;
};
export type FinishedPickup = {
  scheduledAt: string;
  slot: PickupSlot;
  id: string;
  vehicleId: string;
  subject: LeadSubject;
  status: PickupStatus;
  /** Orders the stops of one slot, as on the pickup board. */
  createdAt: string;
  finishedAt: string;
  canOpen: boolean;
};
export type DueFollowUp = {
  customerName: string;
  /** The chassis number if `isUnregistered`. */
  registrationNumber: string | null;
  isUnregistered: boolean;
  make: string;
  model: string;
  year: number | null;
  fuel: Fuel | null;
  id: string;
  source: LeadSource;
  status: LeadStatus;
  nextFollowUpAt: string | null;
  resolvedAt: string | null;
  /** If set, `customerName` and all other text is empty. */
  erasedAt: string | null;
  createdAt: string;
  phone: string;
};
export type VehicleSummary = {
  id: string;
  subject: LeadSubject;
  stage: Stage;
  stageEnteredAt: string;
  isOverdue: boolean;
  holdReason: string | null;
  cancelledAt: string | null;
  /** null unless the user may see payments. */
  balance: Balance | null;
  coverMediaId: string | null;
  /** The customer brings the vehicle to the yard. */
  isDropOff: boolean;
  /** null while no pickup is booked. */
  pickupTime: PickupTime | null;
  /** null unless a pickup is open. */
  pickupAssignment: PickupAssignment | null;
};
export type TaskKind =
  "manual" | "follow_up" | "pickup" | "rebooking" | "price_review";
export type TaskPriority = "low" | "normal" | "high";
export type TaskStatus = "open" | "in_progress" | "done" | "cancelled";
export type RelatedType = "lead" | "vehicle" | "none";
export type TaskSubject = {
  customerName: string;
  registrationNumber: string | null;
};
export type TaskSummary = {
  kind: TaskKind;
  /** For an automatic task, the customer's name or the registration. */
  title: string;
  /** The time at which an erasure emptied `title`. */
  erasedAt: string | null;
  id: string;
  assignee: UserReference;
  dueAt: string;
  priority: TaskPriority;
  status: TaskStatus;
  doneAt: string | null;
  /** The number of reopenings. A pickup task has its pickup's revision. */
  revision: number;
  relatedType: RelatedType;
  relatedId: string | null;
  pickupId: string | null;
  /** null unless canOpenRelated. */
  subject: TaskSubject | null;
  canOpenRelated: boolean;
  /** A pickup task starts through its pickup. */
  canStart: boolean;
  /** An automatic task completes through its lead or vehicle. */
  canComplete: boolean;
};
export type CommentSegment = {
  text: string;
  /** The mentioned user, or null for plain text. */
  userId: string | null;
};
export type TaskName = {
  kind: TaskKind;
  /** For an automatic task, the customer's name or the registration. */
  title: string;
  /** The time at which an erasure emptied `title`. */
  erasedAt: string | null;
};
export type UnreadMention = {
  id: string;
  taskId: string;
  user: UserReference;
  segments: CommentSegment[];
  createdAt: string;
  task: TaskName;
};
export type Home = {
  /** The role's sections, main work first. */
  sectionOrder: (
    "pickups" | "followUps" | "vehicles" | "tasks" | "teamTasks" | "mentions"
  )[];
  counts: HomeCounts;
  vehicleQueue: VehicleQueue;
  /** null unless the user is a manager or an admin. */
  dayFigures: DayFigures | null;
  /** null unless the user may book pickups. */
  pickupProgress: PickupProgress | null;
  /** null unless the user is the admin of a new installation. */
  setupProgress?: SetupProgress | null;
  pickups: AssignedPickup[];
  /** All that the user has finished today. */
  finishedPickups: FinishedPickup[];
  followUps: DueFollowUp[];
  vehicles: VehicleSummary[];
  tasks: TaskSummary[];
  /** Other users' overdue tasks, and those of inactive users. */
  teamTasks: TaskSummary[];
  mentions: UnreadMention[];
  /** Every active hold by vehicle id, for an offline app to mark vehicles cached earlier. */
  holdReasons: {
    [key: string]: string;
  };
};
export type AssignedPickupPage = {
  items: AssignedPickup[];
  nextCursor: string | null;
};
export type DueFollowUpPage = {
  items: DueFollowUp[];
  nextCursor: string | null;
};
export type VehiclePage = {
  items: VehicleSummary[];
  nextCursor: string | null;
};
export type TaskPage = {
  items: TaskSummary[];
  nextCursor: string | null;
};
export type UnreadMentionPage = {
  items: UnreadMention[];
  nextCursor: string | null;
};
export type ImportColumn = {
  index: number;
  letter: string;
  header: string;
  sampleValue: string;
};
export type ImportField =
  | "customer_name"
  | "phone"
  | "registration_number"
  | "category"
  | "make"
  | "model"
  | "year"
  | "fuel"
  | "quoted_price_paise"
  | "source"
  | "inquiry_date"
  | "status"
  | "owner"
  | "address"
  | "notes";
export type ColumnMatch = {
  field: ImportField;
  columnIndex: number;
};
export type VehicleCategory =
  "two_wheeler" | "three_wheeler" | "car" | "light_goods" | "truck_or_bus";
export type ValidRow = {
  customerName: string;
  /** Formatted for display. */
  phones: string[];
  registrationNumber: string | null;
  make: string;
  model: string;
  year: number | null;
  status: LeadStatus;
  rowNumber: number;
  category: VehicleCategory | null;
  fuel: Fuel | null;
  quotedPricePaise: number | null;
  address: string;
  inquiryDate: string | null;
  ownerName: string | null;
};
export type ImportRow = {
  /** As a spreadsheet program shows it. */
  rowNumber: number;
  customerName: string;
};
export type MatchedRecord = {
  customerName: string;
  /** Formatted for display. */
  phones: string[];
  registrationNumber: string | null;
  make: string;
  model: string;
  year: number | null;
  status: LeadStatus;
  /** null for a lead. */
  rowNumber: number | null;
};
export type DuplicateRow = {
  row: ValidRow;
  match: MatchedRecord;
  isSameVehicle: boolean;
};
export type CellErrorCode =
  | "missing"
  | "too_long"
  | "invalid_phone"
  | "invalid_date"
  | "scientific_notation"
  | "lost_characters"
  | "merged_price";
export type CellError = {
  field: ImportField;
  code: CellErrorCode;
  value: string;
};
export type InvalidRow = {
  /** As a spreadsheet program shows it. */
  rowNumber: number;
  customerName: string;
  errors: CellError[];
};
export type UnrecognizedCells = {
  field: ImportField;
  rowCount: number;
  sampleValues: string[];
};
export type ImportPreview = {
  /** Empty for a text file. */
  sheetNames: string[];
  sheetIndex: number;
  columns: ImportColumn[];
  matches: ColumnMatch[];
  requiredFields: ImportField[];
  multiColumnFields: ImportField[];
  rowCount: number;
  newCount: number;
  importedBeforeCount: number;
  /** The first rows only. */
  newRows: ValidRow[];
  /** The first rows only. */
  importedBeforeRows: ValidRow[];
  wonRows: ImportRow[];
  duplicateRows: DuplicateRow[];
  invalidRows: InvalidRow[];
  /** The new rows that need `ownerIds`. */
  ownerlessCount: number;
  unrecognizedCells: UnrecognizedCells[];
  /** The most frequent only. Each can have a `StatusChoice`. */
  unknownStatuses: string[];
};
export type CellCorrection = {
  rowNumber: number;
  field: ImportField;
  /** Replaces the text of the field. */
  value: string;
};
export type StatusChoice = {
  /** One of the preview's `unknownStatuses`. */
  text: string;
  status: LeadStatus;
};
export type PreviewOptions = {
  sheetIndex?: number | null;
  /** null matches columns by header. The columns of one field are joined in this order. */
  matches?: ColumnMatch[] | null;
  /** Reads 01/02/2026 as 2 January. */
  isMonthFirst?: boolean;
  corrections?: CellCorrection[];
  statusChoices?: StatusChoice[];
};
export type PreviewForm = {
  file: Blob;
  options?: PreviewOptions;
};
export type ImportResult = {
  importedCount: number;
  /** The part of `importedCount` that was imported as lost. */
  lostCount: number;
  importedBeforeCount: number;
  /** The possible duplicates that were skipped. */
  duplicateCount: number;
  wonCount: number;
  invalidCount: number;
  firstFollowUpAt: string | null;
  lastFollowUpAt: string | null;
};
export type DuplicateChoice = {
  rowNumber: number;
  isImported: boolean;
};
export type ImportOptions = {
  /** A retry with this id returns the first result. */
  id?: string;
  sheetIndex?: number | null;
  /** null matches columns by header. The columns of one field are joined in this order. */
  matches?: ColumnMatch[] | null;
  /** Reads 01/02/2026 as 2 January. */
  isMonthFirst?: boolean;
  corrections?: CellCorrection[];
  statusChoices?: StatusChoice[];
  /** For the rows without an owner. */
  ownerIds: string[];
  /** A possible duplicate without a choice is imported unless `isSameVehicle`. */
  duplicateChoices?: DuplicateChoice[];
};
export type ImportForm = {
  file: Blob;
  options: ImportOptions;
};
export type LeadListItem = {
  customerName: string;
  /** The chassis number if `isUnregistered`. */
  registrationNumber: string | null;
  isUnregistered: boolean;
  make: string;
  model: string;
  year: number | null;
  fuel: Fuel | null;
  id: string;
  source: LeadSource;
  status: LeadStatus;
  nextFollowUpAt: string | null;
  resolvedAt: string | null;
  /** If set, `customerName` and all other text is empty. */
  erasedAt: string | null;
  createdAt: string;
  phone: string;
  owner: UserReference;
  /** Also null when the user may not see it. */
  quotedPricePaise: number | null;
  lastOutcome?: Outcome | null;
  lastOutcomeAt?: string | null;
  /** No answer is not a contact. */
  lastContactAt?: string | null;
};
export type LeadPage = {
  items: LeadListItem[];
  nextCursor: string | null;
};
export type LeadSort = "newest" | "next_follow_up";
export type CancelledVehicle = {
  id: string;
  cancelledAt: string;
  holdReason: string | null;
};
export type InteractionType = "call" | "visit" | "message" | "note";
export type MessageKind =
  | "quote"
  | "papers"
  | "missed_call"
  | "pickup_booked"
  | "on_the_way"
  | "receipt"
  | "payment_made"
  | "certificate_ready";
export type InteractionDetail = {
  id: string;
  leadId: string;
  /** null for the note of a website inquiry. */
  user: UserReference | null;
  type: InteractionType;
  outcome: Outcome | null;
  messageKind?: MessageKind | null;
  note: string;
  callbackAt: string | null;
  occurredAt: string;
  /** Set on the note of a repeated website inquiry. */
  inquirerName: string | null;
  canEdit: boolean;
};
export type OrderEventKind =
  "pickup_booked" | "pickup_failed" | "collected" | "payment" | "certificate";
export type OrderEvent = {
  kind: OrderEventKind;
  occurredAt: string;
  scheduledAt: string | null;
  slot: PickupSlot | null;
  amountPaise: number | null;
  /** A payment's reference, or a certificate's number. */
  reference: string | null;
};
export type LeadStatusChangeDetail = {
  id: string;
  user: UserReference;
  status: LeadStatus;
  lostReason: string | null;
  occurredAt: string;
};
export type LeadOwnerChangeDetail = {
  id: string;
  /** null when the server moved the lead. */
  user: UserReference | null;
  previousOwner: UserReference;
  owner: UserReference;
  occurredAt: string;
};
export type OptionalLeadField =
  | "second_phone"
  | "category"
  | "registration_number"
  | "make"
  | "model"
  | "year"
  | "fuel"
  | "quoted_price_paise"
  | "address"
  | "notes";
export type LeadDetail = {
  unparsedPhone?: string;
  unparsedRegistrationNumber?: string;
  unparsedYear?: string;
  unparsedFuel?: string;
  unparsedSource?: string;
  customerName: string;
  /** The chassis number if `isUnregistered`. */
  registrationNumber: string | null;
  isUnregistered: boolean;
  make: string;
  model: string;
  year: number | null;
  fuel: Fuel | null;
  id: string;
  source: LeadSource;
  status: LeadStatus;
  nextFollowUpAt: string | null;
  resolvedAt: string | null;
  /** If set, `customerName` and all other text is empty. */
  erasedAt: string | null;
  createdAt: string;
  phone: string;
  owner: UserReference;
  /** Also null when the user may not see it. */
  quotedPricePaise: number | null;
  lastOutcome?: Outcome | null;
  lastOutcomeAt?: string | null;
  /** No answer is not a contact. */
  lastContactAt?: string | null;
  /** null once the customer is erased. */
  customerId: string | null;
  formattedPhone: string;
  secondPhone?: string | null;
  formattedSecondPhone?: string | null;
  category?: VehicleCategory | null;
  address: string;
  notes: string;
  lostReason: string | null;
  updatedAt: string;
  /** The vehicle that is not cancelled. */
  vehicleId: string | null;
  cancelledVehicles: CancelledVehicle[];
  /** null if untouched, or hidden from the user. */
  papers?: PapersDetail | null;
  /** Includes those shared by another lead. */
  interactions: InteractionDetail[];
  orderEvents?: OrderEvent[];
  statusChanges: LeadStatusChangeDetail[];
  ownerChanges: LeadOwnerChangeDetail[];
  /** The number of status changes that other users have made. */
  revision: number;
  otherLeads: LeadListItem[];
  /** If true, only a correction changes the identity. */
  isIdentityLocked: boolean;
  /** The fields that the owner may still set if `canEdit` is false. */
  fillableFields?: OptionalLeadField[];
  canEdit: boolean;
  canDelete: boolean;
  canChangeStatus: boolean;
  canChangeOwner: boolean;
  canConvert: boolean;
  canEraseCustomer: boolean;
};
export type LeadCreate = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  /** Time between the user's action and this request. */
  ageMs?: number;
  customerName: string;
  phone: string;
  secondPhone?: string | null;
  source: LeadSource;
  category?: VehicleCategory | null;
  registrationNumber?: string;
  make?: string;
  model?: string;
  year?: number | null;
  fuel?: Fuel | null;
  address?: string;
  notes?: string;
  /** Ignored for a user who may not see it. */
  quotedPricePaise?: number | null;
};
export type LeadSummary = {
  customerName: string;
  /** The chassis number if `isUnregistered`. */
  registrationNumber: string | null;
  isUnregistered: boolean;
  make: string;
  model: string;
  year: number | null;
  fuel: Fuel | null;
  id: string;
  source: LeadSource;
  status: LeadStatus;
  nextFollowUpAt: string | null;
  resolvedAt: string | null;
  /** If set, `customerName` and all other text is empty. */
  erasedAt: string | null;
  createdAt: string;
};
export type DuplicateMatch = {
  matchedField: "phone" | "registrationNumber";
  ownerName: string;
  /** null when the user may not open the lead. */
  lead: LeadSummary | null;
  vehicleId: string | null;
};
export type KnownCustomer = {
  customerName: string;
  address: string;
};
export type LeadChanges = {
  registrationNumber?: string;
  isUnregistered?: boolean;
  customerName?: string;
  make?: string;
  model?: string;
  year?: number | null;
  fuel?: Fuel | null;
  /** Accepts a new registration although a closed order has it. */
  confirmsClosedOrder?: boolean;
  phone?: string;
  secondPhone?: string | null;
  source?: LeadSource;
  category?: VehicleCategory | null;
  address?: string;
  notes?: string;
  /** Ignored for a user who may not see it. */
  quotedPricePaise?: number | null;
};
export type LeadStatusUpdate = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  /** Time between the user's action and this request. */
  ageMs?: number;
  /** The target's `revision` as the user saw it. Default: that at the time of the action. */
  expectedRevision?: number | null;
  status: "new" | "contacted" | "interested" | "lost";
  lostReason?: string | null;
};
export type LeadOwnerUpdate = {
  ownerId: string;
};
export type InteractionCreate = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  /** Time between the user's action and this request. */
  ageMs?: number;
  type: InteractionType;
  outcome?: Outcome | null;
  note?: string;
  /** Overrides the callback rule's delay. */
  callbackAt?: string | null;
  /** Ignored unless `type` is message. */
  messageKind?: MessageKind | null;
  /** Applies the outcome to the customer's other open leads, unless it is not_interested. */
  coversOtherLeads?: boolean;
};
export type InteractionChanges = {
  type?: InteractionType;
  outcome?: Outcome | null;
  note?: string;
  callbackAt?: string | null;
};
export type LocalitySummary = {
  id: number;
  label: string;
  lat: number;
  lng: number;
};
export type DateRange = {
  startDate: string;
  endDate: string;
};
export type CategoryInput = {
  category: VehicleCategory | null;
  vehicleCount: number;
  inputWeightKg: number;
};
export type Material =
  | "steel"
  | "aluminium"
  | "copper"
  | "other_metals"
  | "plastics"
  | "rubber"
  | "glass"
  | "tyres"
  | "reusable_parts"
  | "batteries"
  | "catalysts"
  | "used_oil"
  | "other_fluids"
  | "refrigerant"
  | "electronic_waste"
  | "landfill_waste";
export type MaterialGroup = "steel" | "other" | "hazardous";
export type MaterialFlow = {
  openingGrams: number;
  recoveredGrams: number;
  adjustedGrams: number;
  sentGrams: number;
  closingGrams: number;
  material: Material;
  group: MaterialGroup;
};
export type StockFlow = {
  openingGrams: number;
  recoveredGrams: number;
  adjustedGrams: number;
  sentGrams: number;
  closingGrams: number;
};
export type MaterialSummary = {
  range: DateRange;
  /** The vehicles that were dismantled in the range. */
  vehicleCount: number;
  /** Their weight at Received at yard, after corrections. */
  inputWeightKg: number;
  categories: CategoryInput[];
  materials: MaterialFlow[];
  totals: StockFlow;
  /** Input minus recovered. Negative if more was recovered. */
  unaccountedGrams: number;
  /** Those with a negative closing stock. */
  overdrawnMaterials: Material[];
};
export type RequestedRange = {
  startDate: string;
  endDate: string;
};
export type Recycler = {
  recyclerName: string;
  recyclerAuthorizationNo: string;
};
export type MaterialEntryKind =
  "recovery" | "shipment" | "existing_stock" | "stock_count";
export type MaterialWeightDetail = {
  material: Material;
  /** As entered. */
  weightGrams: number;
  /** The signed effect on the stock. */
  changeGrams: number;
};
export type MaterialEntryDetail = {
  recyclerName: string;
  recyclerAuthorizationNo: string;
  id: string;
  kind: MaterialEntryKind;
  weights: MaterialWeightDetail[];
  /** The signed effect of all weights on the stock. */
  changeGrams: number;
  vehicleId: string | null;
  registrationNumber: string | null;
  slipMediaId: string | null;
  note: string;
  recorderName: string;
  occurredAt: string;
  receivedAt: string;
  voiderName: string | null;
  voidedAt: string | null;
  voidReason: string | null;
  canVoid: boolean;
};
export type MaterialEntryPage = {
  items: MaterialEntryDetail[];
  nextCursor: string | null;
};
export type MaterialWeightInput = {
  material: Material;
  /** Only a stock count accepts 0. */
  weightGrams: number;
};
export type MaterialEntryCreate = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  /** Time between the user's action and this request. */
  ageMs?: number;
  kind: MaterialEntryKind;
  weights: MaterialWeightInput[];
  /** Default: the day of the action. */
  date?: string | null;
  /** Only for a recovery. null is a batch. */
  vehicleId?: string | null;
  /** Required for a shipment. */
  recyclerName?: string;
  recyclerAuthorizationNo?: string;
  slipMediaId?: string | null;
  /** Required for an adjustment, as its reason. */
  note?: string;
};
export type MaterialEntryVoid = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  reason: string;
};
export type MediaForm = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  /** Time between the user's action and this request. */
  ageMs?: number;
  /** Omitted only for a shipment's slip. */
  vehicleId?: string | null;
  category: MediaCategory;
  file: Blob;
};
export type NotificationKind =
  | "pickup_booked"
  | "pickup_rescheduled"
  | "pickup_unassigned"
  | "pickup_cancelled"
  | "pickup_held"
  | "pickup_released"
  | "collection_reported"
  | "price_lowered"
  | "hand_off"
  | "papers_problem"
  | "follow_up_due"
  | "lead_assigned"
  | "lead_unassigned"
  | "leads_assigned"
  | "leads_unassigned"
  | "leads_exchanged"
  | "leads_lost"
  | "leads_transferred"
  | "mention"
  | "task_assigned"
  | "task_unassigned"
  | "task_rescheduled"
  | "task_cancelled"
  | "task_reopened"
  | "website_inquiry"
  | "unknown";
export type NotificationDetail = {
  id: string;
  kind: NotificationKind;
  actorName: string | null;
  /** A task's title, a customer's name or a registration. */
  subject: string;
  /** A comment's text, a pickup's locality, a hold's reason or a user's name. */
  detail: string;
  scheduledAt: string | null;
  leadId: string | null;
  pickupId: string | null;
  vehicleId: string | null;
  /** The stage that the vehicle had reached. */
  stage: Stage | null;
  taskId: string | null;
  /** Its `title` equals `subject`. */
  task: TaskName | null;
  createdAt: string;
  readAt: string | null;
};
export type NotificationPage = {
  items: NotificationDetail[];
  nextCursor: string | null;
};
export type UnreadSummary = {
  unreadCount: number;
  /** The items that have an unread notification. */
  itemIds: string[];
};
export type ReadSelection = {
  notificationId?: string | null;
  /** A lead, pickup, vehicle or task. */
  itemId?: string | null;
};
export type NotificationSetting = {
  kind:
    | "pickup_booked"
    | "pickup_rescheduled"
    | "pickup_unassigned"
    | "pickup_cancelled"
    | "hand_off"
    | "follow_up_due"
    | "lead_assigned"
    | "mention"
    | "task_assigned"
    | "website_inquiry";
  isEnabled: boolean;
};
export type NotificationSettingUpdate = {
  isEnabled: boolean;
};
export type PushRegistration = {
  token: string;
};
export type PushAcknowledgement = {
  notificationIds: string[];
};
export type ReminderKind = "follow_up" | "pickup";
export type Reminder = {
  kind: ReminderKind;
  /** The lead or the pickup. */
  itemId: string;
  subject: string;
  detail: string;
  scheduledAt: string;
  remindAt: string;
};
export type CommentDetail = {
  id: string;
  taskId: string;
  user: UserReference;
  segments: CommentSegment[];
  createdAt: string;
  text: string;
  mentions: string[];
  editedAt: string | null;
  erasedAt: string | null;
  hasUnreadMention: boolean;
  canEdit: boolean;
};
export type TaskChangeKind =
  "reassigned" | "rescheduled" | "cancelled" | "reopened";
export type TaskChangeDetail = {
  id: string;
  kind: TaskChangeKind;
  /** null when the server made the change. */
  user: UserReference | null;
  assignee: UserReference;
  dueAt: string;
  occurredAt: string;
};
export type TaskDetail = {
  kind: TaskKind;
  /** For an automatic task, the customer's name or the registration. */
  title: string;
  /** The time at which an erasure emptied `title`. */
  erasedAt: string | null;
  id: string;
  assignee: UserReference;
  dueAt: string;
  priority: TaskPriority;
  status: TaskStatus;
  doneAt: string | null;
  /** The number of reopenings. A pickup task has its pickup's revision. */
  revision: number;
  relatedType: RelatedType;
  relatedId: string | null;
  pickupId: string | null;
  /** null unless canOpenRelated. */
  subject: TaskSubject | null;
  canOpenRelated: boolean;
  /** A pickup task starts through its pickup. */
  canStart: boolean;
  /** An automatic task completes through its lead or vehicle. */
  canComplete: boolean;
  description: string;
  /** The cause of a rebooking task without a description. */
  isAgentUnavailable: boolean;
  creator: UserReference | null;
  createdAt: string;
  comments: CommentDetail[];
  /** Newest first. */
  changes: TaskChangeDetail[];
  canOpenPickup: boolean;
  canReopen: boolean;
  /** Covers editing, reassigning and cancelling. */
  canEdit: boolean;
};
export type PickupDetail = {
  scheduledAt: string;
  slot: PickupSlot;
  phone: string;
  formattedPhone: string;
  secondPhone: string | null;
  formattedSecondPhone: string | null;
  id: string;
  vehicleId: string;
  leadId: string;
  subject: LeadSubject;
  agent: UserReference;
  status: PickupStatus;
  street: string;
  locality: LocalitySummary;
  address: string;
  instructions: string;
  transportMethod: TransportMethod | null;
  startedAt: string | null;
  finishedAt: string | null;
  failureReason: string | null;
  isAgentUnavailable: boolean;
  /** The number of times that the booking was changed or reopened. */
  revision: number;
  holdReason: string | null;
  /** A former agent who reported the collection. */
  reportedCollectorName: string | null;
  /** Also null for a failed or cancelled pickup. */
  agreedPricePaise: number | null;
  /** null if untouched. */
  papers?: PapersDetail | null;
  otherAttempts: PickupSummary[];
  /** Those logged since the booking. */
  interactions: InteractionDetail[];
  canReschedule: boolean;
  canPerform: boolean;
  canLogInteraction: boolean;
};
export type OfflineWork = {
  /** The digest of each part that is present, by field name or item id. */
  digests: {
    [key: string]: string;
  };
  /** The stale items that the user may no longer open. */
  lostIds: string[];
  /** Every item of the user's work, including the omitted ones. */
  workIds: string[];
  leads: LeadDetail[];
  tasks: TaskDetail[];
  pickups: PickupDetail[];
  vehicles: VehicleDetail[];
  assignedPickupPage: AssignedPickupPage | null;
  dueFollowUpPage: DueFollowUpPage | null;
  queuedVehiclePage: VehiclePage | null;
  unreadMentionPage: UnreadMentionPage | null;
  notificationPage: NotificationPage | null;
  notificationSettings: NotificationSetting[] | null;
};
export type OfflineWorkQuery = {
  /** Omits the parts that still have these digests. */
  digests?: string[];
  /** Items to omit, because their saved details are current. */
  currentIds?: string[];
  /** Omits the notifications and their settings. */
  isInboxCurrent?: boolean;
  /** Saved items to refresh, also if they are not the user's work. */
  staleLeadIds?: string[];
  /** Saved items to refresh, also if they are not the user's work. */
  staleTaskIds?: string[];
  /** Saved items to refresh, also if they are not the user's work. */
  stalePickupIds?: string[];
  /** Saved items to refresh, also if they are not the user's work. */
  staleVehicleIds?: string[];
};
export type MediaRequirement = {
  category: MediaCategory;
  minPhotoCount: number;
};
export type StageField =
  | "weightKg"
  | "yardPosition"
  | "chassisNo"
  | "engineNo"
  | "cutoutLocation"
  | "certificateNo"
  | "scrappingCertificateNo"
  | "referenceNumber";
export type FieldRequirement = {
  field: StageField;
  required: boolean;
};
export type ChecklistRequirement = {
  answers: ChecklistAnswer[];
  requiredItems: ChecklistItem[];
  optionalItems: ChecklistItem[];
};
export type StageDefinition = {
  stage: Stage;
  roles: Role[];
  media: MediaRequirement[];
  fields: FieldRequirement[];
  checklist: ChecklistRequirement | null;
  requiresLocation: boolean;
};
export type MediaLimits = {
  maxFileBytes: number;
  maxVideoSeconds: number;
  maxPhotoEdgePixels: number;
  /** Absent from a catalog saved by version 1.0. */
  maxPdfBytes?: number | null;
};
export type StageCatalog = {
  stages: StageDefinition[];
  mediaLimits: MediaLimits;
};
export type RateDetail = {
  category: VehicleCategory;
  paisePerKg: number;
  updaterName: string;
  updatedAt: string;
};
export type VehicleModel = {
  make: string;
  model: string;
  /** The most frequent one. */
  category: VehicleCategory | null;
  weighedCount: number;
  medianWeightKg: number | null;
  /** Newest first. Empty unless the user may see payments. */
  lastPricesPaise: number[];
};
export type UserSummary = {
  id: string;
  name: string;
  role: Role;
  department: DepartmentSummary | null;
  active: boolean;
};
export type StageCount = {
  stage: Stage;
  vehicleCount: number;
};
export type VehicleCounts = {
  totalCount: number;
  overdueCount: number;
  stages: StageCount[];
  /** A search stopped counting, so Closed and `totalCount` are lower bounds. */
  isClosedCountPartial?: boolean;
  cancelledCount: number;
  heldCount: number;
  /** null unless the user may see payments. */
  unpaidCount: number | null;
  /** The total that is due on those vehicles, or null likewise. */
  unpaidPaise: number | null;
};
export type OfflineReference = {
  /** The digest of each part that is present, by field name or item id. */
  digests: {
    [key: string]: string;
  };
  stageCatalog: StageCatalog | null;
  followUpRules: FollowUpRuleDetail[] | null;
  rates: RateDetail[] | null;
  vehicleModels: VehicleModel[] | null;
  users: UserSummary[] | null;
  leadPage: LeadPage | null;
  taskPage: TaskPage | null;
  vehiclePage: VehiclePage | null;
  vehicleCounts: VehicleCounts | null;
};
export type ServerStatus = {
  lastBackupAt: string | null;
  /** Also true if there is no backup. */
  isBackupOverdue: boolean;
  /** Media files that the last backup found missing or damaged. */
  missingFileCount: number;
  /** null if the media directory is missing or not writable. */
  freeDiskBytes: number | null;
  isDiskLow: boolean;
};
export type HoldCreate = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  reason: string;
  /** The active hold, to change its reason. */
  replacedHoldId?: string | null;
};
export type HoldRelease = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  /** The order record of the hold that the client believes to be active. */
  holdId: string;
  reason: string;
};
export type OrderCancellation = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  reason: string;
};
export type DepositCertificateUpdate = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  /** An empty string removes the number. */
  certificateNo: string;
};
export type DropOffCreate = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
};
export type YardPositionUpdate = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  /** Time between the user's action and this request. */
  ageMs?: number;
  /** An empty string removes the position. */
  yardPosition: string;
};
export type PaymentMethod = "bank_transfer" | "upi" | "cheque";
export type PaymentDetail = {
  id: string;
  amountPaise: number;
  method: PaymentMethod;
  reference: string;
  recorder: UserReference;
  createdAt: string;
  /** `createdAt`, or noon of an earlier day on which it was made. */
  paidAt: string;
  voider: UserReference | null;
  voidedAt: string | null;
  voidReason: string | null;
  canVoid: boolean;
};
export type VehiclePayments = {
  subject: LeadSubject;
  stage: Stage;
  holdReason: string | null;
  cancelledAt: string | null;
  agreedPricePaise: number | null;
  balance: Balance;
  /** Newest first, including voided payments. */
  payments: PaymentDetail[];
  canSetPrice: boolean;
  canRecordPayment: boolean;
};
export type PriceUpdate = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  agreedPricePaise: number | null;
};
export type PaymentCreate = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  amountPaise: number;
  method: PaymentMethod;
  reference?: string;
  /** Default: today. Never a later day. */
  paidOn?: string | null;
};
export type PaymentVoid = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  reason: string;
};
export type BoardDay = {
  date: string;
  stopCount: number;
};
export type BoardStop = {
  scheduledAt: string;
  slot: PickupSlot;
  id: string;
  vehicleId: string;
  agentId: string;
  subject: LeadSubject;
  status: PickupStatus;
  area: string;
  transportMethod: TransportMethod | null;
  holdReason: string | null;
  papersWarning?: ("missing" | "problem") | null;
  /** True for an open pickup of an earlier day, which today's board lists. */
  isLate: boolean;
};
export type BoardAgent = {
  id: string;
  name: string;
  /** False for a deactivated or former agent who has stops on the day. */
  isBookable: boolean;
  stops: BoardStop[];
};
export type UnbookedVehicle = {
  id: string;
  subject: LeadSubject;
  address: string;
  stageEnteredAt: string;
  hasFailedPickup: boolean;
  papersWarning?: ("missing" | "problem") | null;
};
export type PickupBoard = {
  date: string;
  /** Consecutive days that include `date`. */
  days: BoardDay[];
  /** The slots of `date` that have not ended. */
  bookableSlots: PickupSlot[];
  agents: BoardAgent[];
  unbookedCount: number;
  /** Those that have waited longest. */
  unbookedVehicles: UnbookedVehicle[];
};
export type LocalitySuggestion = {
  /** null unless the lead's address gives exactly one. */
  locality: LocalitySummary | null;
};
export type AgentAvailability = {
  id: string;
  name: string;
  pickupCount: number;
};
export type PickupCreate = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  date: string;
  slot: PickupSlot;
  agentId: string;
  localityId: number;
  street: string;
  instructions?: string;
  transportMethod?: TransportMethod | null;
  vehicleId: string;
};
export type PickupChanges = {
  date?: string;
  slot?: PickupSlot;
  agentId?: string;
  localityId?: number;
  street?: string;
  instructions?: string;
  transportMethod?: TransportMethod | null;
};
export type PickupStart = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  /** Time between the user's action and this request. */
  ageMs?: number;
  /** The target's `revision` as the user saw it. Default: that at the time of the action. */
  expectedRevision?: number | null;
  location: DeviceLocation;
};
export type PickupFailure = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  /** Time between the user's action and this request. */
  ageMs?: number;
  /** The target's `revision` as the user saw it. Default: that at the time of the action. */
  expectedRevision?: number | null;
  reason: string;
};
export type RateUpdate = {
  /** null removes the rate. */
  paisePerKg: number | null;
};
export type MetricComparison = {
  value: number | null;
  previousValue: number | null;
};
export type WeeklyCount = {
  week: DateRange;
  vehicleCount: number;
};
export type OverdueTaskCount = {
  assignee: UserReference;
  overdueCount: number;
  /** Includes the overdue tasks. */
  unfinishedCount: number;
};
export type Dashboard = {
  range: DateRange;
  previousRange: DateRange;
  openLeadCount: number;
  addedLeadCount: number;
  conversionRate: MetricComparison;
  daysToCertificate: MetricComparison;
  amountPaidPaise: MetricComparison;
  weightReceivedKg: MetricComparison;
  inProcessVehicleCount: number;
  overdueVehicleCount: number;
  /** The stages before `closed`. */
  vehiclesByStage: StageCount[];
  closedPerWeek: WeeklyCount[];
  overdueTasks: OverdueTaskCount[];
};
export type StaffPerformance = {
  user: UserSummary;
  onTimeShare: number | null;
  onTimeTaskCount: number;
  /** The denominator of `onTimeShare`. */
  dueTaskCount: number;
  stageMoveCount: number;
  interactionCount: number;
  conversionCount: number;
};
export type RecordTask = {
  kind: TaskKind;
  /** For an automatic task, the customer's name or the registration. */
  title: string;
  /** The time at which an erasure emptied `title`. */
  erasedAt: string | null;
  id: string;
};
export type FigureRecord = {
  id: string;
  occurredAt: string;
  userName: string | null;
  lead?: LeadSummary | null;
  vehicleId?: string | null;
  task?: RecordTask | null;
  /** The record's part of a sum or an average. */
  value?: number | null;
  enteredStage?: Stage | null;
  interactionType?: InteractionType | null;
  outcome?: Outcome | null;
  isOnTime?: boolean | null;
};
export type MetricUnit = "items" | "ratio" | "kilograms" | "days" | "paise";
export type FigureRecordPage = {
  items: FigureRecord[];
  nextCursor: string | null;
  unit: MetricUnit;
  /** The figure over all pages. Null is an empty rate or average. */
  total: number | null;
};
export type Figure =
  | "leads_added"
  | "conversion_rate"
  | "conversions_made"
  | "interactions"
  | "stage_moves"
  | "vehicles_closed"
  | "weight_received"
  | "amount_paid"
  | "days_to_certificate"
  | "on_time_share";
export type Grouping =
  | "source"
  | "owner"
  | "department"
  | "stage"
  | "category"
  | "lost_reason"
  | "day"
  | "week"
  | "month";
export type Metric =
  | "leads_added"
  | "leads_converted"
  | "leads_lost"
  | "conversion_rate"
  | "interactions"
  | "pickups_collected"
  | "pickups_failed"
  | "stage_moves"
  | "vehicles_closed"
  | "weight_received"
  | "weight_recovered"
  | "steel_recovered"
  | "amount_paid"
  | "price_per_kg"
  | "days_to_certificate"
  | "on_time_share";
export type GroupingOption = {
  grouping: Grouping;
  /** Those that support the grouping and its filter. */
  metrics: Metric[];
  maxRangeDays: number;
};
export type ReportOptions = {
  groupings: GroupingOption[];
  maxRangeDays: number;
};
export type KnownLostReason =
  "price" | "soldElsewhere" | "keeping" | "documents" | "unreachable";
export type ReportGroup = {
  source?: LeadSource | null;
  stage?: Stage | null;
  category?: VehicleCategory | "none" | null;
  lostReason?: KnownLostReason | "none" | null;
  /** An owner, a department or a typed lost reason. */
  name?: string | null;
  period?: DateRange | null;
};
export type ReportColumn = {
  metric: Metric;
  unit: MetricUnit;
  /** One per group. Null is an empty rate or average. */
  values: (number | null)[];
  total: number | null;
};
export type ReportResult = {
  groups: ReportGroup[];
  columns: ReportColumn[];
  /** No row matched the range and the filters. */
  isEmpty: boolean;
  /** Name of `filters.ownerId`. */
  ownerName: string | null;
  /** Name of `filters.departmentId`. Null for a deleted department, whose filter is ignored. */
  departmentName: string | null;
};
export type ReportFilters = {
  ownerId?: string | null;
  departmentId?: string | null;
  source?: LeadSource | null;
  stage?: Stage | null;
};
export type ReportDefinition = {
  startDate: string;
  endDate: string;
  metrics: Metric[];
  filters?: ReportFilters;
  groupBy: Grouping;
};
export type ReportExport = {
  fileName: string;
  mediaType: string;
  /** A phone's file API takes binary content in Base64. */
  contentBase64: string;
  /** The figures in the file, for the app to display the same. */
  result: ReportResult;
};
export type NamedReport = {
  startDate: string;
  endDate: string;
  metrics: Metric[];
  filters?: ReportFilters;
  groupBy: Grouping;
  name: string;
};
export type SavedReportDetail = {
  startDate: string;
  endDate: string;
  id: string;
  ownerId: string;
  name: string;
  metrics: Metric[];
  filters: ReportFilters;
  groupBy: Grouping;
  createdAt: string;
};
export type SavedReportPage = {
  items: SavedReportDetail[];
  nextCursor: string | null;
};
export type SavedReportCreate = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  startDate: string;
  endDate: string;
  metrics: Metric[];
  filters?: ReportFilters;
  groupBy: Grouping;
  name: string;
};
export type NumberField =
  | "phone"
  | "second_phone"
  | "chassis_no"
  | "engine_no"
  | "scrapping_certificate_no";
export type MatchedNumber = {
  field: NumberField;
  value: string;
};
export type VehicleResult = {
  id: string;
  subject: LeadSubject;
  stage: Stage;
  stageEnteredAt: string;
  isOverdue: boolean;
  holdReason: string | null;
  cancelledAt: string | null;
  /** null unless the user may see payments. */
  balance: Balance | null;
  coverMediaId: string | null;
  /** The customer brings the vehicle to the yard. */
  isDropOff: boolean;
  /** null while no pickup is booked. */
  pickupTime: PickupTime | null;
  /** null unless a pickup is open. */
  pickupAssignment: PickupAssignment | null;
  certificateNo: string | null;
  matchedNumber: MatchedNumber | null;
};
export type LeadResult = {
  customerName: string;
  /** The chassis number if `isUnregistered`. */
  registrationNumber: string | null;
  isUnregistered: boolean;
  make: string;
  model: string;
  year: number | null;
  fuel: Fuel | null;
  id: string;
  source: LeadSource;
  status: LeadStatus;
  nextFollowUpAt: string | null;
  resolvedAt: string | null;
  /** If set, `customerName` and all other text is empty. */
  erasedAt: string | null;
  createdAt: string;
  phone: string;
  owner: UserReference;
  /** Also null when the user may not see it. */
  quotedPricePaise: number | null;
  lastOutcome?: Outcome | null;
  lastOutcomeAt?: string | null;
  /** No answer is not a contact. */
  lastContactAt?: string | null;
  matchedNumber: MatchedNumber | null;
};
export type SearchResults = {
  vehicles: VehicleResult[];
  /** Omits converted leads, which appear as their vehicles. */
  leads: LeadResult[];
  tasks: TaskSummary[];
  /** Whether any of the lists omits older matches. */
  isTruncated: boolean;
};
export type TaskView = "mine" | "delegated" | "team";
export type TaskCreate = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  /** Time between the user's action and this request. */
  ageMs?: number;
  title: string;
  description?: string;
  assigneeId: string;
  dueAt: string;
  priority?: TaskPriority;
  relatedType?: RelatedType;
  relatedId?: string | null;
};
export type TaskChanges = {
  title?: string;
  description?: string;
  assigneeId?: string;
  dueAt?: string;
  priority?: TaskPriority;
};
export type TaskReopening = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
};
export type TaskTransition = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  /** Time between the user's action and this request. */
  ageMs?: number;
  /** The target's `revision` as the user saw it. Default: that at the time of the action. */
  expectedRevision?: number | null;
};
export type CommentCreate = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  /** Time between the user's action and this request. */
  ageMs?: number;
  text: string;
  /** Users chosen from the suggestions, in order. Decides between users who share a name. */
  mentions?: string[];
};
export type CommentFields = {
  text: string;
  /** Users chosen from the suggestions, in order. Decides between users who share a name. */
  mentions?: string[];
};
export type MentionsRead = {
  /** The comments that the app displayed. */
  commentIds: string[];
};
export type UserPermissions = {
  canAdminister: boolean;
  canBookPickups?: boolean;
  canAdjustStock?: boolean;
  canEditPapers?: boolean;
  canRecordMaterials?: boolean;
  canViewMaterials?: boolean;
  canExportRecords: boolean;
  canImportLeads: boolean;
  /** Covers the rates and bulk work on leads. */
  canManageSales?: boolean;
  canViewAllLeads: boolean;
  canViewPayments: boolean;
  canViewQuotes: boolean;
  canViewReports: boolean;
  canViewTeamTasks: boolean;
};
export type UserProfile = {
  id: string;
  name: string;
  role: Role;
  department: DepartmentSummary | null;
  active: boolean;
  email: string;
  phone: string | null;
  permissions: UserPermissions;
  /** Signs customer messages. Empty unless configured. */
  businessName?: string;
  businessTimezone: string;
  /** The country of a phone without a country code. */
  phoneRegion?: string;
};
export type PriceReduction = {
  /** The agreed price as the user saw it. */
  previousPricePaise: number;
  pricePaise: number;
  reason: string;
};
export type Handover = {
  missingParts?: MissingPart[];
  handedOverBy?: string;
  /** An SVG path of lines, in a box of 1000 by 400 units. */
  signature?: string;
  priceReduction?: PriceReduction | null;
};
export type StageMove = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  /** Time between the user's action and this request. */
  ageMs?: number;
  /** The target's `revision` as the user saw it. Default: that at the time of the action. */
  expectedRevision?: number | null;
  weightKg?: number | null;
  yardPosition?: string | null;
  chassisNo?: string | null;
  engineNo?: string | null;
  cutoutLocation?: string | null;
  certificateNo?: string | null;
  scrappingCertificateNo?: string | null;
  referenceNumber?: string | null;
  checklist?: {
    [key: string]: ChecklistAnswer;
  };
  mediaIds?: string[];
  /** The stage that the client believes to be current. */
  expectedStage: Stage;
  /** As the user saw it, if known. */
  expectedRegistration?: string;
  location?: DeviceLocation | null;
  /** Only a collection takes one. */
  handover?: Handover | null;
  note?: string;
};
export type StageRollback = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  expectedStage: Stage;
  reason: string;
};
export type StageCorrection = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  /** Time between the user's action and this request. */
  ageMs?: number;
  /** The target's `revision` as the user saw it. Default: that at the time of the action. */
  expectedRevision?: number | null;
  weightKg?: number | null;
  yardPosition?: string | null;
  chassisNo?: string | null;
  engineNo?: string | null;
  cutoutLocation?: string | null;
  certificateNo?: string | null;
  scrappingCertificateNo?: string | null;
  referenceNumber?: string | null;
  checklist?: {
    [key: string]: ChecklistAnswer;
  };
  mediaIds?: string[];
  stage: Stage;
  /** Replaces single answers and keeps the others. null removes an answer. */
  checklistChanges?: {
    [key: string]: ChecklistAnswer | null;
  };
  supersededMediaIds?: string[];
  reason: string;
};
export type EvidenceAdditionCreate = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  /** Time between the user's action and this request. */
  ageMs?: number;
  /** The stage for which the media was captured. */
  stage: Stage;
  mediaIds: string[];
  note?: string;
  /** Its lower price is recorded, but not applied. */
  handover?: Handover | null;
};
export type EvidenceStrike = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  reason: string;
};
export type IdentityCorrection = {
  /** Client-generated. A repeated id succeeds with the same content, and otherwise gets 409. */
  id: string;
  registrationNumber?: string;
  isUnregistered?: boolean;
  customerName?: string;
  make?: string;
  model?: string;
  year?: number | null;
  fuel?: Fuel | null;
  /** Accepts a new registration although a closed order has it. */
  confirmsClosedOrder?: boolean;
  reason: string;
};
export type InquiryReceipt = {
  status?: "recorded";
};
export type WebsiteInquiry = {
  customerName: string;
  phone: string;
  secondPhone?: string;
  registrationNumber?: string;
  category?: string;
  make?: string;
  model?: string;
  year?: string | number;
  fuel?: string;
  address?: string;
  notes?: string;
};
export type LeadConversion = {
  /** Client-generated, so that a retry is recognized. */
  id?: string;
  /** Required if the lead has none. The chassis number if `isUnregistered`. */
  registrationNumber?: string;
  /** As the user saw it, if unchanged. */
  expectedRegistration?: string;
  isUnregistered?: boolean;
  /** Default: the lead's quote. */
  agreedPricePaise?: number | null;
  /** The customer brings the vehicle to the yard. */
  isDropOff?: boolean;
  /** Converts although a closed order has the same registration. */
  confirmsClosedOrder?: boolean;
};
export type OpenWork = {
  leadCount: number;
  taskCount: number;
  pickupCount: number;
};
export type WorkReassignment = {
  /** Receives leads and tasks; null moves none. */
  successorId?: string | null;
  /** Receives pickups; null moves none. */
  pickupAgentId?: string | null;
};
