category: historic_place
subcategory: landmark
district: charlottenburg-wilmersdorf
lat: 52.4975
lng: 13.2411
address: Teufelsseechaussee 10, 14193 Berlin
tags: [outdoor]
images: [listening-station.svg]
sourceName: Landesdenkmalamt Berlin
sourceUrl: https://berlin.de/landesdenkmalamt/denkmale/highlight-denkmale-der-alliierten/usa/charlottenburg-wilmersdorf/abhoerstation-teufelsberg-1415079.php
publishedAt: 2027-01-10
