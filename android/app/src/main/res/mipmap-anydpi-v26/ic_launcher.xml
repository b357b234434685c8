<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/icon_ground" />
  <foreground android:drawable="@drawable/ic_launcher_foreground" />
  <!-- A themed icon takes only the shape and its opacity. -->
  <monochrome android:drawable="@drawable/ic_launcher_foreground" />
</adaptive-icon>
