<resources>
  <string name="app_name">Itinerary</string>
  <string name="expo_system_ui_user_interface_style" translatable="false">automatic</string>
  <string name="widget_nextup_description" translatable="false">Your next booking and its local time.</string>
  <string name="expo_splash_screen_resize_mode" translatable="false">contain</string>
</resources>