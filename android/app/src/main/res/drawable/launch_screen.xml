<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page_background" />
    <item
        android:width="160dp"
        android:height="160dp"
        android:drawable="@drawable/launch_mark"
        android:gravity="center" />
</layer-list>
