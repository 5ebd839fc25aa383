<?xml version="1.0" encoding="utf-8"?>
<!-- The app's arched window, in the one ink that the status bar allows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:pathData="M4.5,21.5V10a7.5,7.5 0,0 1,15 0V21.5Z"
      android:strokeColor="#FFFFFFFF" android:strokeWidth="1.6" android:strokeLineJoin="round" />
  <path android:pathData="M11,10a2.3,2.3 0,1 0,4.6 0a2.3,2.3 0,1 0,-4.6 0Z" android:fillColor="#FFFFFFFF" />
  <path android:pathData="M4.5,18C8,18.3 10,16.2 13,16S17.5,16.6 19.5,17.5V21.5H4.5Z" android:fillColor="#FFFFFFFF" />
</vector>
