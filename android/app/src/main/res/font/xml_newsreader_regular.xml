<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
  <font app:font="@font/newsreader_400regular" app:fontStyle="normal" app:fontWeight="400"/>
</font-family>