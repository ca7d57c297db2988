import { NavigationContainer } from '@react-navigation/native';

import { renderItemScreenLayout } from './ItemScreenLayout';
import { TabNavigator } from './TabNavigator';
import { createItemRouter } from './itemRouter';
import { Stack, useNavigationTheme, useStackScreenOptions } from './stack';
import { useLinkingOptions } from './useLinkingOptions';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useProfile } from '../hooks/useProfile';
import { CertificateScreen } from '../screens/Certificate/CertificateScreen';
import { ChangePasswordScreen } from '../screens/ChangePassword/ChangePasswordScreen';
import { DepartmentsScreen } from '../screens/Departments/DepartmentsScreen';
import { FigureRecordsScreen } from '../screens/FigureRecords/FigureRecordsScreen';
import { FollowUpRulesScreen } from '../screens/FollowUpRules/FollowUpRulesScreen';
import { HomeSectionScreen } from '../screens/Home/HomeSectionScreen';
import { IdentityCorrectionScreen } from '../screens/IdentityCorrection/IdentityCorrectionScreen';
import { InboxScreen } from '../screens/Inbox/InboxScreen';
import { LeadDetailScreen } from '../screens/LeadDetail/LeadDetailScreen';
import { EditLeadScreen } from '../screens/LeadForm/EditLeadScreen';
import { NewLeadScreen } from '../screens/LeadForm/NewLeadScreen';
import { LeadImportScreen } from '../screens/LeadImport/LeadImportScreen';
import { MaterialEntryFormScreen } from '../screens/MaterialEntryForm/MaterialEntryFormScreen';
import { MassFlowScreen } from '../screens/Materials/MassFlowScreen';
import { MaterialEntriesScreen } from '../screens/Materials/MaterialEntriesScreen';
import { MaterialsScreen } from '../screens/Materials/MaterialsScreen';
import { MissingRecordFormScreen } from '../screens/MissingRecords/MissingRecordFormScreen';
import { MissingRecordsScreen } from '../screens/MissingRecords/MissingRecordsScreen';
import { NotificationSettingsScreen } from '../screens/NotificationSettings/NotificationSettingsScreen';
import { PapersScreen } from '../screens/Papers/PapersScreen';
import { PaymentsScreen } from '../screens/Payments/PaymentsScreen';
import { PickupBoardScreen } from '../screens/PickupBoard/PickupBoardScreen';
import { PickupDetailScreen } from '../screens/PickupDetail/PickupDetailScreen';
import { BookPickupScreen } from '../screens/PickupForm/BookPickupScreen';
import { EditPickupScreen } from '../screens/PickupForm/EditPickupScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { RatesScreen } from '../screens/Rates/RatesScreen';
import { ReportBuilderScreen } from '../screens/ReportBuilder/ReportBuilderScreen';
import { ReportResultScreen } from '../screens/ReportResult/ReportResultScreen';
import { SavedReportsScreen } from '../screens/SavedReports/SavedReportsScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { SelectLeadsScreen } from '../screens/SelectLeads/SelectLeadsScreen';
import { EditItemScreen } from '../screens/SendQueue/EditItemScreen';
import { SendQueueScreen } from '../screens/SendQueue/SendQueueScreen';
import { StaffPerformanceScreen } from '../screens/StaffPerformance/StaffPerformanceScreen';
import { StageFormScreen } from '../screens/StageForm/StageFormScreen';
import { TaskDetailScreen } from '../screens/TaskDetail/TaskDetailScreen';
import { EditTaskScreen } from '../screens/TaskForm/EditTaskScreen';
import { NewTaskScreen } from '../screens/TaskForm/NewTaskScreen';
import { UserDetailScreen } from '../screens/UserDetail/UserDetailScreen';
import { EditUserScreen } from '../screens/UserForm/EditUserScreen';
import { InviteUserScreen } from '../screens/UserForm/InviteUserScreen';
import { UsersScreen } from '../screens/Users/UsersScreen';
import { VehicleDetailScreen } from '../screens/VehicleDetail/VehicleDetailScreen';
import { VehicleHistoryScreen } from '../screens/VehicleHistory/VehicleHistoryScreen';
import { VehicleRegisterScreen } from '../screens/VehicleRegister/VehicleRegisterScreen';

export function SignedInNavigator() {
  useLiveUpdates();
  // The navigator closes an open screen when a role change removes its route.
  const {
    canAdminister,
    canBookPickups,
    canExportRecords,
    canImportLeads,
    canManageSales,
    canViewMaterials,
    canViewReports,
  } = useProfile().permissions;
  return (
    <NavigationContainer theme={useNavigationTheme()} linking={useLinkingOptions()}>
      <Stack.Navigator UNSTABLE_router={createItemRouter} screenOptions={useStackScreenOptions()}>
        <Stack.Screen name="Tabs" component={TabNavigator} />

        <Stack.Screen name="Inbox" component={InboxScreen} />
        <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        {canAdminister && (
          <>
            <Stack.Screen name="Users" component={UsersScreen} />
            <Stack.Screen name="InviteUser" component={InviteUserScreen} />
            <Stack.Screen name="EditUser" component={EditUserScreen} />
            <Stack.Screen name="UserDetail" component={UserDetailScreen} />
            <Stack.Screen name="Departments" component={DepartmentsScreen} />
            <Stack.Screen name="FollowUpRules" component={FollowUpRulesScreen} />
          </>
        )}
        <Stack.Screen name="SendQueue" component={SendQueueScreen} />
        <Stack.Screen name="EditQueueItem" component={EditItemScreen} />

        <Stack.Screen name="Search" component={SearchScreen} />
        {canManageSales && (
          <>
            <Stack.Screen name="SelectLeads" component={SelectLeadsScreen} />
            <Stack.Screen name="Rates" component={RatesScreen} />
          </>
        )}
        <Stack.Screen name="NewLead" component={NewLeadScreen} />
        <Stack.Screen name="EditLead" component={EditLeadScreen} />
        {canImportLeads && <Stack.Screen name="LeadImport" component={LeadImportScreen} />}
        <Stack.Screen name="LeadDetail" component={LeadDetailScreen} layout={renderItemScreenLayout} />

        {canViewReports && (
          <>
            <Stack.Screen name="StaffPerformance" component={StaffPerformanceScreen} />
            <Stack.Screen name="FigureRecords" component={FigureRecordsScreen} />
            <Stack.Screen name="SavedReports" component={SavedReportsScreen} />
            <Stack.Screen name="ReportBuilder" component={ReportBuilderScreen} />
            <Stack.Screen name="ReportResult" component={ReportResultScreen} />
          </>
        )}

        {canBookPickups && <Stack.Screen name="PickupBoard" component={PickupBoardScreen} />}
        <Stack.Screen name="BookPickup" component={BookPickupScreen} />
        <Stack.Screen name="EditPickup" component={EditPickupScreen} />
        <Stack.Screen name="PickupDetail" component={PickupDetailScreen} layout={renderItemScreenLayout} />

        <Stack.Screen name="VehicleDetail" component={VehicleDetailScreen} layout={renderItemScreenLayout} />
        <Stack.Screen name="IdentityCorrection" component={IdentityCorrectionScreen} />
        <Stack.Screen name="VehicleHistory" component={VehicleHistoryScreen} />
        <Stack.Screen name="Payments" component={PaymentsScreen} />
        {canExportRecords && <Stack.Screen name="VehicleRegister" component={VehicleRegisterScreen} />}
        <Stack.Screen name="StageForm" component={StageFormScreen} />

        <Stack.Screen name="Papers" component={PapersScreen} />
        <Stack.Screen name="Certificate" component={CertificateScreen} />
        <Stack.Screen name="MissingRecordForm" component={MissingRecordFormScreen} />
        {canExportRecords && <Stack.Screen name="MissingRecords" component={MissingRecordsScreen} />}

        {canViewMaterials && (
          <>
            <Stack.Screen name="Materials" component={MaterialsScreen} />
            <Stack.Screen name="MassFlow" component={MassFlowScreen} />
            <Stack.Screen name="MaterialEntries" component={MaterialEntriesScreen} />
            <Stack.Screen name="MaterialEntryForm" component={MaterialEntryFormScreen} />
          </>
        )}

        <Stack.Screen name="HomeSection" component={HomeSectionScreen} />
        <Stack.Screen name="NewTask" component={NewTaskScreen} />
        <Stack.Screen name="EditTask" component={EditTaskScreen} />
        <Stack.Screen name="TaskDetail" component={TaskDetailScreen} layout={renderItemScreenLayout} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
