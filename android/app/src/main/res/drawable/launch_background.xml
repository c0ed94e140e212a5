<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/window_background" />
    <item
        android:width="96dp"
        android:height="96dp"
        android:drawable="@drawable/brand_mark"
        android:gravity="center" />
</layer-list>
